import { useIsFocused } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import {
  quarantineAcknowledged,
  saveRiderData,
  selectHasWriteFailed,
  selectIsQuarantineAcknowledged,
} from '../data/storageSlice';
import { createThemedStyles } from '../theme';
import { Notice } from './Notice';

/** Reports a storage fault on whichever screen has the focus. */
export function StorageNotice() {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const isFocused = useIsFocused();
  const hasWriteFailed = useSelector(selectHasWriteFailed);
  const isQuarantineAcknowledged = useSelector(selectIsQuarantineAcknowledged);

  if (isFocused && hasWriteFailed) {
    return (
      <Notice
        tone="danger"
        message={t('storage.writeFailed')}
        action={{ label: t('common.retry'), onPress: () => dispatch(saveRiderData()) }}
        style={styles.notice}
      />
    );
  }

  if (isFocused && !isQuarantineAcknowledged) {
    return (
      <Notice
        message={t('storage.quarantined')}
        onDismiss={() => dispatch(quarantineAcknowledged())}
        style={styles.notice}
      />
    );
  }

  return null;
}

const useStyles = createThemedStyles(({ spacing }) => ({
  notice: { marginHorizontal: spacing.lg, marginVertical: spacing.sm },
}));
