import ArchiveIcon from 'lucide-react-native/icons/archive';
import ChevronRightIcon from 'lucide-react-native/icons/chevron-right';
import LanguagesIcon from 'lucide-react-native/icons/languages';
import SunMoonIcon from 'lucide-react-native/icons/sun-moon';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { RowGroup } from '../../components/RowGroup';
import { APPEARANCES, LANGUAGES } from '../../domain/settings';
import { ChoiceRow } from './ChoiceRow';

// Never translated, so that a rider finds their language whichever one is active.
const LANGUAGE_NAMES = {
  en: 'English',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  'pt-BR': 'Português (Brasil)',
  ja: '日本語',
  'zh-Hans': '简体中文',
};

export function AppRows({ settings, onChange, onOpenBackup }) {
  const { t } = useTranslation();

  const languageOptions = [
    { value: 'system', label: t('settings.systemLanguage') },
    ...LANGUAGES.map(value => ({ value, label: LANGUAGE_NAMES[value] })),
  ];
  const appearanceOptions = APPEARANCES.map(value => ({
    value,
    label: t(`settings.appearances.${value}`),
  }));

  return (
    <RowGroup>
      <ChoiceRow
        icon={LanguagesIcon}
        label={t('settings.language')}
        options={languageOptions}
        value={settings.language}
        onChange={language => onChange({ language })}
      />
      <ChoiceRow
        icon={SunMoonIcon}
        label={t('settings.appearance')}
        options={appearanceOptions}
        value={settings.appearance}
        onChange={appearance => onChange({ appearance })}
      />
      <ListRow
        icon={ArchiveIcon}
        label={t('settings.backup')}
        trailingIcon={ChevronRightIcon}
        onPress={onOpenBackup}
      />
    </RowGroup>
  );
}
