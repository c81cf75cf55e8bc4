import { useTranslation } from 'react-i18next';

import { Screen } from '../components/Screen';
import { TabHeader } from '../components/TabHeader';

export function ChecklistScreen() {
  const { t } = useTranslation();

  return (
    <Screen>
      <TabHeader title={t('tabs.Checklist')} />
    </Screen>
  );
}
