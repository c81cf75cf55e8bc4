import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { useServices } from '../services/ServicesContext';
import { Icon } from './Icon';
import { CATEGORY_ICONS } from './icons/categoryIcons';

/**
 * An item's photo, or its category icon if it has no photo or the file is missing.
 * `style` sets the size, the corner radius and the background.
 */
export function GearImage({ item, iconColor, iconSize, style }) {
  const { photoStore } = useServices();
  const [missingFileName, setMissingFileName] = useState(null);

  const { category, photoFileName } = item;
  const hasPhoto = Boolean(photoFileName) && photoFileName !== missingFileName;

  return (
    <View style={[styles.frame, style]}>
      {hasPhoto ? (
        <Image
          testID="gear-photo"
          source={{ uri: photoStore.getPhotoUri(photoFileName) }}
          onError={() => setMissingFileName(photoFileName)}
          accessibilityIgnoresInvertColors
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon icon={CATEGORY_ICONS[category]} color={iconColor} size={iconSize} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
