import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { ItemActions } from './ItemActions';
import { RenameForm } from './RenameForm';

/**
 * An item's options. Every step returns the same Sheet with other content, because iOS cannot
 * present a modal while it dismisses another.
 */
export function ItemSheet({ item, rowCount, onMove, onRename, onDelete, onClose }) {
  const { t } = useTranslation();
  const [step, setStep] = useState('actions');
  const [text, setText] = useState(item.text);

  function handleRenameClose() {
    if (text.trim() === item.text) {
      onClose();
    } else {
      setStep('confirmDiscard');
    }
  }

  if (step === 'rename') {
    return (
      <Sheet title={t('checklist.rename')} onClose={handleRenameClose}>
        <RenameForm text={text} onChangeText={setText} onSave={onRename} />
      </Sheet>
    );
  }

  if (step === 'confirmDiscard') {
    return (
      <Sheet title={t('unsavedChanges.title')} onClose={() => setStep('rename')}>
        <AppText color="secondaryText">{t('unsavedChanges.message')}</AppText>
        <Button label={t('unsavedChanges.discard')} variant="danger" onPress={onClose} />
        <Button
          label={t('unsavedChanges.keepEditing')}
          variant="inset"
          onPress={() => setStep('rename')}
        />
      </Sheet>
    );
  }

  return (
    <Sheet title={item.text} onClose={onClose}>
      <ItemActions
        index={item.order}
        rowCount={rowCount}
        onMove={onMove}
        onRename={() => setStep('rename')}
        onDelete={onDelete}
      />
    </Sheet>
  );
}
