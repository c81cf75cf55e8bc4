import ThermometerSnowflakeIcon from 'lucide-react-native/icons/thermometer-snowflake';
import ThermometerSunIcon from 'lucide-react-native/icons/thermometer-sun';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { useFormatters } from '../../../i18n/useFormatters';
import { createThemedStyles } from '../../../theme';
import { SummaryLine } from './SummaryLine';

const DIRECTION_ICONS = { tooCold: ThermometerSnowflakeIcon, tooWarm: ThermometerSunIcon };

/** The items that fall short, under one heading for each location and direction. */
export function ShortfallList({ shortfalls }) {
  const { t } = useTranslation();
  const { formatTemperatureDelta } = useFormatters();
  const styles = useStyles();

  const formatHeading = ({ direction, sample }) =>
    t(`summary.shortfall.${direction}`, { place: sample.location.name });

  return [...new Set(shortfalls.map(formatHeading))].map(heading => {
    const rows = shortfalls.filter(shortfall => formatHeading(shortfall) === heading);
    return (
      <SummaryLine key={heading} icon={DIRECTION_ICONS[rows[0].direction]} iconColor="warning">
        <AppText variant="bodyStrong" color="warning">
          {heading}
        </AppText>
        {rows.map(({ item, distanceC }) => (
          <View key={item.id} accessible style={styles.row}>
            <AppText variant="caption" color="secondaryText" style={styles.name}>
              {item.name}
            </AppText>
            <AppText variant="captionStrong">
              {t('summary.shortfall.distance', { degrees: formatTemperatureDelta(distanceC) })}
            </AppText>
          </View>
        ))}
      </SummaryLine>
    );
  });
}

const useStyles = createThemedStyles(({ spacing }) => ({
  row: { flexDirection: 'row', gap: spacing.md, paddingTop: spacing.xs },
  name: { flex: 1 },
}));
