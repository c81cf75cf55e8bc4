import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { Notice } from '../../components/Notice';

/** "Use my location", followed by the reason if its latest request failed. */
export function PositionButton({ isLocating, failureStatus, onPress, onOpenSettings }) {
  const { t } = useTranslation();

  const settingsAction = { label: t('common.openSettings'), onPress: onOpenSettings };

  return (
    <>
      <Button
        icon={LocateFixedIcon}
        label={t(isLocating ? 'locationEditor.locating' : 'locationEditor.useMyLocation')}
        variant="card"
        isBusy={isLocating}
        onPress={onPress}
      />
      {failureStatus ? (
        <Notice
          message={t(`locationEditor.positionErrors.${failureStatus}`)}
          action={failureStatus === 'denied' ? settingsAction : null}
        />
      ) : null}
    </>
  );
}
