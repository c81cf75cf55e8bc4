import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDispatch } from 'react-redux';

import { pickBackup, restoreBackup } from '../../data/backup/restoreBackup';
import { shareBackup } from '../../data/backup/shareBackup';
import { BackupError } from '../../domain/backup';

const IDLE_FLOW = { step: 'idle' };

/**
 * The state of the Backup screen. From `idle`, `flow.step` advances through either
 * - `creating`, then `created`, `createdPartially` or `createFailed`, or
 * - `reading`, `reviewing` and `restoring`, then `restored` or `restoreFailed`.
 *
 * `flow.backup` is the picked backup while it is reviewed and restored.
 */
export function useBackupFlow() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const [flow, setFlow] = useState(IDLE_FLOW);

  const { backup } = flow;

  useEffect(() => {
    return () => {
      backup?.closeFile();
    };
  }, [backup]);

  function reportProgress(progress) {
    setFlow(currentFlow => ({ ...currentFlow, progress }));
  }

  function reportRestoreError(error, fallbackCode) {
    const errorCode = error instanceof BackupError ? error.code : fallbackCode;
    setFlow({ step: 'restoreFailed', errorCode });
  }

  async function createBackup() {
    setFlow({ step: 'creating', progress: 0 });
    try {
      const { isShared, fileName, omittedPhotoCount } = await dispatch(shareBackup(reportProgress));
      const step = omittedPhotoCount > 0 ? 'createdPartially' : 'created';
      setFlow(isShared ? { step, fileName, omittedPhotoCount } : IDLE_FLOW);
    } catch {
      setFlow({ step: 'createFailed' });
    }
  }

  async function startRestore() {
    setFlow({ step: 'reading' });
    try {
      const pickedBackup = await dispatch(pickBackup());
      // The rider may have left the screen while the file was downloading from cloud storage.
      if (pickedBackup && navigation.isFocused()) {
        setFlow({ step: 'reviewing', backup: pickedBackup });
      } else {
        pickedBackup?.closeFile();
        setFlow(IDLE_FLOW);
      }
    } catch (error) {
      reportRestoreError(error, 'readFailed');
    }
  }

  async function confirmRestore() {
    setFlow({ step: 'restoring', backup, progress: 0 });
    try {
      await dispatch(restoreBackup(backup, reportProgress));
      setFlow({ step: 'restored' });
    } catch (error) {
      reportRestoreError(error, 'writeFailed');
    }
  }

  return {
    flow,
    createBackup,
    startRestore,
    confirmRestore,
    cancelRestore: () => setFlow(IDLE_FLOW),
  };
}
