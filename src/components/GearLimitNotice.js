import { useTranslation } from 'react-i18next';

import { MAX_GEAR_COUNT } from '../domain/gear';
import { Notice } from './Notice';

export function GearLimitNotice() {
  const { t } = useTranslation();

  return <Notice message={t('gear.limitReached', { max: MAX_GEAR_COUNT })} />;
}
