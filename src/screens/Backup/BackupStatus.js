import ArchiveIcon from 'lucide-react-native/icons/archive';
import ArchiveRestoreIcon from 'lucide-react-native/icons/archive-restore';
import CheckIcon from 'lucide-react-native/icons/check';
import CircleAlertIcon from 'lucide-react-native/icons/circle-alert';
import FileSearchIcon from 'lucide-react-native/icons/file-search';
import ImageOffIcon from 'lucide-react-native/icons/image-off';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { useAnnouncement } from '../../components/useAnnouncement';
import { MAX_BACKUP_SIZE_MB } from '../../domain/backup';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles, useTheme } from '../../theme';
import { ProgressBar } from './ProgressBar';

const STEP_SYMBOLS = {
  empty: { icon: ArchiveRestoreIcon, color: 'accentText' },
  idle: { icon: ArchiveIcon, color: 'accentText' },
  creating: { icon: ArchiveIcon, color: 'accentText' },
  created: { icon: CheckIcon, color: 'success' },
  createdPartially: { icon: ImageOffIcon, color: 'warning' },
  createFailed: { icon: CircleAlertIcon, color: 'danger' },
  reading: { icon: FileSearchIcon, color: 'accentText' },
  reviewing: { icon: ArchiveRestoreIcon, color: 'warning' },
  restoring: { icon: ArchiveRestoreIcon, color: 'accentText' },
  restored: { icon: CheckIcon, color: 'success' },
  restoreFailed: { icon: CircleAlertIcon, color: 'danger' },
};

/** Shows and announces the current step of `flow`, the state of `useBackupFlow`. */
export function BackupStatus({ flow, isEmpty }) {
  const { t } = useTranslation();
  const { formatDate, formatTime } = useFormatters();
  const { colors } = useTheme();
  const styles = useStyles();

  const { progress, backup, errorCode } = flow;
  const step = flow.step === 'idle' && isEmpty ? 'empty' : flow.step;
  const { icon, color } = STEP_SYMBOLS[step];
  const title = t(`backup.steps.${step}.title`);
  const message = t(errorCode ? `backup.errors.${errorCode}` : `backup.steps.${step}.message`, {
    count: flow.omittedPhotoCount,
    fileName: flow.fileName,
    maxSizeMb: MAX_BACKUP_SIZE_MB,
    date: backup && formatDate(backup.createdAt),
    time: backup && formatTime(backup.createdAt),
  });
  useAnnouncement([title, message].join('\n'));

  return (
    <View style={styles.status}>
      <View style={styles.header}>
        <View style={[styles.iconCircle, { backgroundColor: colors[color] }]}>
          <Icon icon={icon} color="card" size={24} />
        </View>
        <AppText role="heading" variant="heading" style={styles.title}>
          {title}
        </AppText>
      </View>
      <AppText color="secondaryText">{message}</AppText>
      {progress === undefined ? null : <ProgressBar label={title} progress={progress} />}
    </View>
  );
}

const useStyles = createThemedStyles(({ radii, spacing }) => ({
  status: { gap: spacing.md, paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  iconCircle: { padding: spacing.md, borderRadius: radii.pill },
  title: { flex: 1 },
}));
