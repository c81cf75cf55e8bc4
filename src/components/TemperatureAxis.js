import { View } from 'react-native';

import { getAxisPercentage, getAxisTicksC } from '../domain/temperatureAxis';
import { useFormatters } from '../i18n/useFormatters';
import { createThemedStyles } from '../theme';
import { AppText } from './AppText';

const LABEL_WIDTH = 44;
// Larger labels would overlap. Every chart also gives its values as text that scales fully.
const MAX_LABEL_FONT_SCALE = 1.15;

/** Centers a label on its tick. A label at either end stays inside the axis. */
function getLabelPosition(tickC) {
  const percentage = getAxisPercentage(tickC);
  if (percentage === 0) {
    return { left: 0, textAlign: 'left' };
  }
  if (percentage === 100) {
    return { right: 0, textAlign: 'right' };
  }
  return { left: `${percentage}%`, marginLeft: -LABEL_WIDTH / 2, textAlign: 'center' };
}

/** The tick labels below one or more RangeTracks. */
export function TemperatureAxis({ tempUnit }) {
  const { formatShortTemperature } = useFormatters();
  const styles = useStyles();

  return (
    <View aria-hidden style={styles.axis}>
      {getAxisTicksC(tempUnit).map(tickC => (
        <AppText
          key={tickC}
          variant="label"
          color="secondaryText"
          maxFontSizeMultiplier={MAX_LABEL_FONT_SCALE}
          style={[styles.label, getLabelPosition(tickC)]}
        >
          {formatShortTemperature(tickC)}
        </AppText>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ typography }) => ({
  axis: { height: typography.label.lineHeight * MAX_LABEL_FONT_SCALE },
  label: { position: 'absolute', width: LABEL_WIDTH },
}));
