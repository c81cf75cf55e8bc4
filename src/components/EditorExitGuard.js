import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

/**
 * Asks before the back button, Android's back action or an iOS swipe leaves an editor that
 * `hasChanges`. Setting `isFinished` closes the editor without the question.
 */
export function EditorExitGuard({ hasChanges, isFinished }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasChanges && !isFinished, ({ data }) => setBlockedAction(data.action));

  useEffect(() => {
    if (isFinished) {
      navigation.goBack();
    }
  }, [isFinished, navigation]);

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  if (blockedAction === null) {
    return null;
  }

  return (
    <ConfirmSheet
      title={t('unsavedChanges.title')}
      message={t('unsavedChanges.message')}
      confirmLabel={t('unsavedChanges.discard')}
      cancelLabel={t('unsavedChanges.keepEditing')}
      onConfirm={handleDiscard}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
