import { useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useSelector } from 'react-redux';

import { selectDeviceLocale } from '../data/deviceSlice';
import { selectLanguage, selectTempUnit, selectWindUnit } from '../data/settingsSlice';
import { createI18n } from './createI18n';
import { createDateFormatters } from './dateFormatters';
import { createNumberFormatters } from './numberFormatters';
import { resolveLanguage } from './resolveLanguage';
import { FormattersContext } from './useFormatters';

/** Text follows the language setting. Numbers and dates always follow the device. */
export function LocaleProvider({ children }) {
  const deviceLocale = useSelector(selectDeviceLocale);
  const languageSetting = useSelector(selectLanguage);
  const tempUnit = useSelector(selectTempUnit);
  const windUnit = useSelector(selectWindUnit);

  const language = resolveLanguage(languageSetting, deviceLocale.languageTags);
  const i18n = useMemo(() => createI18n(language), [language]);
  const formatters = useMemo(
    () => ({
      ...createNumberFormatters({ ...deviceLocale, tempUnit, windUnit, t: i18n.t }),
      ...createDateFormatters(deviceLocale),
      // Hermes has no Intl.ListFormat.
      formatList: labels => labels.join(i18n.t('common.listSeparator')),
    }),
    [deviceLocale, tempUnit, windUnit, i18n],
  );

  return (
    <I18nextProvider i18n={i18n}>
      <FormattersContext value={formatters}>{children}</FormattersContext>
    </I18nextProvider>
  );
}
