import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import InfoIcon from 'lucide-react-native/icons/info';
import ShieldCheckIcon from 'lucide-react-native/icons/shield-check';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';

import { version } from '../../app.json';
import { AppText } from '../components/AppText';
import { ListRow } from '../components/ListRow';
import { RowGroup } from '../components/RowGroup';
import { Screen } from '../components/Screen';
import { ScreenScrollView } from '../components/ScreenScrollView';
import { Section } from '../components/Section';
import { StackHeader } from '../components/StackHeader';
import { selectSettings, settingsChanged } from '../data/settingsSlice';
import { createThemedStyles } from '../theme';
import { AppRows } from './Settings/AppRows';
import { RidingCard } from './Settings/RidingCard';
import { UnitsCard } from './Settings/UnitsCard';

export function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const dispatch = useDispatch();
  const settings = useSelector(selectSettings);

  function handleChange(changes) {
    dispatch(settingsChanged(changes));
  }

  return (
    <Screen>
      <StackHeader title={t('settings.title')} />
      <ScreenScrollView>
        <Section title={t('settings.sections.units')}>
          <UnitsCard settings={settings} onChange={handleChange} />
        </Section>
        <Section title={t('settings.sections.riding')}>
          <RidingCard settings={settings} onChange={handleChange} />
        </Section>
        <Section title={t('settings.sections.app')}>
          <AppRows
            settings={settings}
            onChange={handleChange}
            onOpenBackup={() => navigation.navigate('Backup')}
          />
        </Section>
        <Section title={t('settings.sections.about')}>
          <RowGroup>
            <ListRow
              icon={InfoIcon}
              label={t('disclaimer.title')}
              trailingIcon={ChevronRightIcon}
              onPress={() => navigation.navigate('Disclaimer')}
            />
            <ListRow
              icon={ShieldCheckIcon}
              label={t('privacy.title')}
              trailingIcon={ChevronRightIcon}
              onPress={() => navigation.navigate('Privacy')}
            />
          </RowGroup>
        </Section>
        <AppText variant="caption" color="secondaryText" style={styles.version}>
          {t('settings.version', { version })}
        </AppText>
      </ScreenScrollView>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  version: { paddingVertical: spacing.sm, textAlign: 'center' },
}));
