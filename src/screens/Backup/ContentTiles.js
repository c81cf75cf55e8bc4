import ImageIcon from 'lucide-react-native/icons/image';
import ListChecksIcon from 'lucide-react-native/icons/list-checks';
import MapPinIcon from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Eyebrow } from '../../components/Eyebrow';
import { Icon } from '../../components/Icon';
import { CATEGORY_ICONS } from '../../components/icons/categoryIcons';
import { useFormatters } from '../../i18n/useFormatters';
import { createThemedStyles } from '../../theme';

const CONTENT_ICONS = {
  gear: CATEGORY_ICONS.jacket,
  photos: ImageIcon,
  checklist: ListChecksIcon,
  locations: MapPinIcon,
};

/** Shows `phoneCounts`, or `fileCounts` if given, each above the count that it would replace. */
export function ContentTiles({ phoneCounts, fileCounts }) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const styles = useStyles();

  const counts = fileCounts ?? phoneCounts;

  return (
    <>
      <Eyebrow label={t(fileCounts ? 'backup.inFile' : 'backup.onPhone')} />
      <View style={styles.grid}>
        {Object.entries(CONTENT_ICONS).map(([name, icon]) => (
          <View key={name} accessible testID={`${name}-count`} style={styles.tile}>
            <AppText variant="caption" color="secondaryText">
              {t(`backup.contents.${name}`)}
            </AppText>
            <View style={styles.countRow}>
              <AppText variant="statistic">{formatNumber(counts[name])}</AppText>
              <Icon icon={icon} color="accentText" size={24} />
            </View>
            {fileCounts ? (
              <AppText variant="label" color="secondaryText">
                {t('backup.currentCount', { value: formatNumber(phoneCounts[name]) })}
              </AppText>
            ) : null}
          </View>
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '40%',
    padding: spacing.md,
    borderRadius: radii.md,
    backgroundColor: colors.inset,
  },
  countRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
}));
