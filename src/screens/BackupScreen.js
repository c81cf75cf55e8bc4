import { usePreventRemove } from '@react-navigation/native';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import ShareIcon from 'lucide-react-native/icons/share';
import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';

import { Button } from '../components/Button';
import { HeroPanel } from '../components/HeroPanel';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { StackHeader } from '../components/StackHeader';
import { selectQuarantine, selectRiderData } from '../data/storageSlice';
import { countBackupContents } from '../domain/backup';
import { BackupNotes } from './Backup/BackupNotes';
import { BackupStatus } from './Backup/BackupStatus';
import { ContentTiles } from './Backup/ContentTiles';
import { useBackupFlow } from './Backup/useBackupFlow';

export function BackupScreen() {
  const { t } = useTranslation();
  const riderData = useSelector(selectRiderData);
  const quarantine = useSelector(selectQuarantine);
  const scrollViewRef = useRef(null);
  const { flow, createBackup, startRestore, confirmRestore, cancelRestore } = useBackupFlow();

  // An edit on another screen would change the data that a backup or a restore is writing.
  const isWriting = flow.step === 'creating' || flow.step === 'restoring';
  usePreventRemove(isWriting, () => {});

  // Each step is reported at the top of the content, while the buttons are always visible.
  useEffect(() => {
    scrollViewRef.current.scrollTo({ y: 0, animated: false });
  }, [flow.step]);

  const phoneCounts = countBackupContents(riderData);
  const hasQuarantine = quarantine.length > 0;
  const isEmpty = !hasQuarantine && Object.values(phoneCounts).every(count => count === 0);
  const hasPickedBackup = flow.backup !== undefined;

  const mainButtons = (
    <>
      <Button
        label={t('backup.create')}
        icon={ShareIcon}
        variant={isEmpty ? 'card' : 'primary'}
        isBusy={flow.step === 'creating'}
        disabled={flow.step === 'reading'}
        onPress={createBackup}
      />
      <Button
        label={t('backup.restore')}
        icon={ArchiveRestoreIcon}
        variant={isEmpty ? 'primary' : 'card'}
        isBusy={flow.step === 'reading'}
        disabled={flow.step === 'creating'}
        onPress={startRestore}
      />
    </>
  );

  const confirmationButtons = (
    <>
      <Button
        label={t('backup.replace')}
        variant="danger"
        isBusy={isWriting}
        onPress={confirmRestore}
      />
      <Button
        label={t('common.cancel')}
        variant="card"
        disabled={isWriting}
        onPress={cancelRestore}
      />
    </>
  );

  return (
    <Screen footer={hasPickedBackup ? confirmationButtons : mainButtons}>
      <StackHeader title={t('backup.title')} />
      <ScreenScrollView ref={scrollViewRef}>
        <HeroPanel>
          <BackupStatus flow={flow} isEmpty={isEmpty} />
          <ContentTiles
            phoneCounts={phoneCounts}
            fileCounts={hasPickedBackup ? countBackupContents(flow.backup.riderData) : null}
          />
        </HeroPanel>
        <BackupNotes hasPickedBackup={hasPickedBackup} hasQuarantine={hasQuarantine} />
      </ScreenScrollView>
    </Screen>
  );
}
