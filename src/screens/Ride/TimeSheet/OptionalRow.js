import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/Button';
import { ListRow } from '../../../components/ListRow';

/** A row whose `value` may be null. Expanding it sets `initialValue` and shows `children`. */
export function OptionalRow({
  icon,
  label,
  removeLabel,
  value,
  initialValue,
  formatValue,
  isExpanded,
  onChange,
  onExpandedChange,
  children,
}) {
  const { t } = useTranslation();

  function handlePress() {
    onChange(value ?? initialValue);
    onExpandedChange(!isExpanded);
  }

  function handleRemove() {
    onChange(null);
    onExpandedChange(false);
  }

  return (
    <>
      <ListRow
        icon={icon}
        label={label}
        value={value === null ? t('common.add') : formatValue(value)}
        valueColor={value === null || isExpanded ? 'accentText' : 'text'}
        aria-expanded={isExpanded}
        onPress={handlePress}
      />
      {isExpanded ? (
        <>
          {children}
          <Button label={removeLabel} variant="link" isCompact onPress={handleRemove} />
        </>
      ) : null}
    </>
  );
}
