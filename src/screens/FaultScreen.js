import WrenchIcon from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useAnnouncement } from '../components/useAnnouncement';
import { createThemedStyles, heroTheme } from '../theme';

/** Replaces the navigator when the app cannot run. `translationKey` has a title and a message. */
export function FaultScreen({ icon = WrenchIcon, translationKey, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t(`${translationKey}.title`));

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={
            <View style={styles.iconCircle}>
              <Icon icon={icon} color="warning" size={48} />
            </View>
          }
          title={t(`${translationKey}.title`)}
          message={t(`${translationKey}.message`)}
        >
          {onRetry ? (
            <Button label={t('common.retry')} onPress={onRetry} style={styles.button} />
          ) : null}
        </EmptyState>
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
  iconCircle: {
    padding: spacing.xxxl,
    borderRadius: radii.pill,
    backgroundColor: heroTheme.colors.warningSurface,
  },
  button: { marginTop: spacing.sm },
}));
