import CameraIcon from 'lucide-react-native/icons/camera';
import ImagesIcon from 'lucide-react-native/icons/images';
import TrashIcon from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RowGroup } from '../../components/RowGroup';
import { Sheet } from '../../components/Sheet';
import { useServices } from '../../services/ServicesContext';

const SOURCE_ICONS = { camera: CameraIcon, library: ImagesIcon };

/** Stays open while the picker is, because iOS cannot present it while a Modal is dismissing. */
export function PhotoSourceSheet({ hasPhoto, onPick, onRemove, onClose }) {
  const { t } = useTranslation();
  const { photoPicker, systemSettings } = useServices();
  const [isPicking, setIsPicking] = useState(false);
  const [failure, setFailure] = useState(null);

  const settingsAction = {
    label: t('common.openSettings'),
    onPress: () => systemSettings.openAppSettings(),
  };

  async function handleSource(source) {
    setFailure(null);
    setIsPicking(true);
    const { status, uri } = await photoPicker.pickPhoto(source);
    setIsPicking(false);
    if (status === 'ok') {
      onPick(uri);
    } else if (status === 'cancelled') {
      onClose();
    } else {
      setFailure({ status, source });
    }
  }

  return (
    <Sheet title={t('gearPhoto.title')} onClose={onClose}>
      {failure ? (
        <Notice
          message={t(`gearPhoto.${failure.status}.${failure.source}`)}
          action={failure.status === 'denied' ? settingsAction : undefined}
        />
      ) : null}
      <RowGroup variant="inset">
        {Object.entries(SOURCE_ICONS).map(([source, icon]) => (
          <ListRow
            key={source}
            icon={icon}
            label={t(`gearPhoto.${source}`)}
            disabled={isPicking}
            onPress={() => handleSource(source)}
          />
        ))}
        {hasPhoto ? (
          <ListRow
            icon={TrashIcon}
            label={t('gearPhoto.remove')}
            color="danger"
            onPress={onRemove}
          />
        ) : null}
      </RowGroup>
    </Sheet>
  );
}
