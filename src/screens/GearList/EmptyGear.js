import PlusIcon from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { WardrobeIllustration } from './WardrobeIllustration';

/** The empty state of one `category`, or of the whole list if `category` is undefined. */
export function EmptyGear({ category, canAdd, onAdd }) {
  const { t } = useTranslation();

  const content = category
    ? {
        illustration: <Icon icon={CATEGORY_ICONS[category]} color="accentText" size={120} />,
        title: t(`gearList.emptyCategoryTitle.${category}`),
        message: t('gearList.emptyCategoryMessage'),
      }
    : {
        illustration: <WardrobeIllustration />,
        title: t('gearList.emptyTitle'),
        message: t('gearList.emptyMessage'),
      };

  return (
    <EmptyState {...content}>
      <Button label={t('gearList.addItem')} icon={PlusIcon} disabled={!canAdd} onPress={onAdd} />
    </EmptyState>
  );
}
