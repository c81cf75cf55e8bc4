import { useTranslation } from 'react-i18next';

import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

/** Asks before a destructive action. */
export function ConfirmSheet({ title, message, confirmLabel, cancelLabel, onConfirm, onCancel }) {
  const { t } = useTranslation();

  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={
        <>
          <Button label={confirmLabel} variant="danger" onPress={onConfirm} />
          <Button label={cancelLabel ?? t('common.cancel')} variant="inset" onPress={onCancel} />
        </>
      }
    >
      <AppText color="secondaryText">{message}</AppText>
    </Sheet>
  );
}
