import WrenchIcon from 'lucide-react-native/icons/wrench';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Button } from '../components/Button';
import { EmptyState } from '../components/EmptyState';
import { Icon } from '../components/Icon';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { useAnnouncement } from '../components/useAnnouncement';
import { createThemedStyles } from '../theme';

/** Replaces the navigator when the app cannot run. `translationKey` has a title and a message. */
export function FaultScreen({ translationKey, onRetry }) {
  const { t } = useTranslation();
  const styles = useStyles();
  useAnnouncement(t(`${translationKey}.title`));

  return (
    <SafeAreaView style={styles.screen}>
      <ScreenScrollView contentContainerStyle={styles.content}>
        <EmptyState
          illustration={<Icon icon={WrenchIcon} color="warning" size={72} />}
          title={t(`${translationKey}.title`)}
          message={t(`${translationKey}.message`)}
        >
          <Button label={t('common.retry')} onPress={onRetry} />
        </EmptyState>
      </ScreenScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center' },
}));
