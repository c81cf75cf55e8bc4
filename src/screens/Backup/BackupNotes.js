import FileExclamationIcon from 'lucide-react-native/icons/file-exclamation-point';
import LockOpenIcon from 'lucide-react-native/icons/lock-open';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import SmartphoneIcon from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Icon } from '../../components/Icon';
import { RowGroup } from '../../components/RowGroup';
import { createThemedStyles } from '../../theme';

function Note({ name, icon, color = 'secondaryText' }) {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View accessible style={styles.note}>
      <Icon icon={icon} color={color} />
      <View style={styles.texts}>
        <AppText variant="bodyStrong">{t(`backup.notes.${name}.title`)}</AppText>
        <AppText variant="caption" color="secondaryText">
          {t(`backup.notes.${name}.message`)}
        </AppText>
      </View>
    </View>
  );
}

export function BackupNotes({ hasPickedBackup, hasQuarantine }) {
  if (hasPickedBackup) {
    return (
      <RowGroup>
        <Note name="atomicRestore" icon={ShieldCheckIcon} />
      </RowGroup>
    );
  }

  return (
    <RowGroup>
      {hasQuarantine ? <Note name="quarantine" icon={FileExclamationIcon} color="warning" /> : null}
      <Note name="newPhone" icon={SmartphoneIcon} />
      <Note name="unencrypted" icon={LockOpenIcon} />
    </RowGroup>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  note: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.lg },
  texts: { flex: 1, gap: spacing.xs },
}));
