import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { ConfirmSheet } from '../../components/ConfirmSheet';

/** Calls `onDelete` after the rider confirms. */
export function DeleteButton({ name, onDelete }) {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm() {
    setIsConfirming(false);
    onDelete();
  }

  return (
    <>
      <Button
        label={t('gearEditor.delete')}
        icon={TrashIcon}
        variant="danger"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('gearEditor.deleteTitle')}
          message={t('gearEditor.deleteMessage', { name })}
          confirmLabel={t('common.delete')}
          onConfirm={handleConfirm}
          onCancel={() => setIsConfirming(false)}
        />
      ) : null}
    </>
  );
}
