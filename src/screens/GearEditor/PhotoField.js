import CameraIcon from 'lucide-react-native/icons/camera';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { GearImage } from '../../components/GearImage';
import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { createThemedStyles } from '../../theme';
import { PhotoSourceSheet } from './PhotoSourceSheet';

const TILE_SIZE = 76;

function PhotoPreview({ category, photoFileName, pickedPhotoUri }) {
  const { t } = useTranslation();

  if (pickedPhotoUri) {
    return (
      <Image
        testID="picked-photo"
        source={{ uri: pickedPhotoUri }}
        accessibilityIgnoresInvertColors
        style={StyleSheet.absoluteFill}
      />
    );
  }
  if (photoFileName) {
    return (
      <GearImage
        item={{ category, photoFileName }}
        iconColor="accentText"
        iconSize={40}
        style={StyleSheet.absoluteFill}
      />
    );
  }

  return (
    <>
      <Icon icon={CameraIcon} color="secondaryText" size={24} />
      <AppText variant="label" color="secondaryText">
        {t('gearPhoto.title')}
      </AppText>
    </>
  );
}

/** A picked photo stays a temporary file until Save, so a discarded form leaves no file behind. */
export const PhotoField = memo(function PhotoField({
  category,
  photoFileName,
  pickedPhotoUri,
  onChangeValues,
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const hasPhoto = Boolean(pickedPhotoUri ?? photoFileName);

  function replacePhoto(pickedUri) {
    onChangeValues({ photoFileName: null, pickedPhotoUri: pickedUri });
    setIsSheetOpen(false);
  }

  return (
    <>
      <Touchable
        aria-label={t(hasPhoto ? 'gearPhoto.change' : 'gearPhoto.add')}
        onPress={() => setIsSheetOpen(true)}
        style={[styles.tile, hasPhoto ? styles.photoTile : styles.emptyTile]}
      >
        <PhotoPreview
          category={category}
          photoFileName={photoFileName}
          pickedPhotoUri={pickedPhotoUri}
        />
      </Touchable>
      {isSheetOpen ? (
        <PhotoSourceSheet
          hasPhoto={hasPhoto}
          onPick={replacePhoto}
          onRemove={() => replacePhoto(null)}
          onClose={() => setIsSheetOpen(false)}
        />
      ) : null}
    </>
  );
});

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  tile: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TILE_SIZE,
    minHeight: TILE_SIZE,
    padding: spacing.xs,
    borderRadius: radii.md,
    overflow: 'hidden',
  },
  emptyTile: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.secondaryText },
  photoTile: { backgroundColor: colors.accentSurface },
}));
