import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Eyebrow } from '../../components/Eyebrow';
import { GearImage } from '../../components/GearImage';
import { HeroPanel } from '../../components/HeroPanel';
import { createThemedStyles } from '../../theme';

const MAX_LARGE_NAME_LENGTH = 28;

/** The item's large photo or category icon, above its category and name. */
export function GearHero({ item }) {
  const { t } = useTranslation();
  const styles = useStyles();

  const isNameLong = item.name.length > MAX_LARGE_NAME_LENGTH;

  return (
    <>
      <HeroPanel style={styles.panel}>
        <GearImage
          item={item}
          iconSize={160}
          style={item.photoFileName ? styles.photo : styles.icon}
        />
      </HeroPanel>
      <View style={styles.titles}>
        <Eyebrow label={t(`category.${item.category}`)} />
        <AppText role="heading" variant={isNameLong ? 'title' : 'screenTitle'}>
          {item.name}
        </AppText>
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ spacing }) => ({
  panel: { padding: 0, overflow: 'hidden' },
  photo: { aspectRatio: 6 / 5 },
  icon: { paddingVertical: spacing.xxl },
  titles: { gap: spacing.xs },
}));
