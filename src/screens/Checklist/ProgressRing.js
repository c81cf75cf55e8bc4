import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Animated, {
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '../../components/AppText';
import { useTheme } from '../../theme';

const SIZE = 104;
const STROKE_WIDTH = 10;
const RADIUS = (SIZE - STROKE_WIDTH) / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE_PROPS = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE_WIDTH };
const FILL_TIMING = { duration: 320, reduceMotion: ReduceMotion.System };
const MAX_LARGE_LABEL_LENGTH = 5;

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export function ProgressRing({ checkedCount, totalCount }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const fraction = useSharedValue(checkedCount / totalCount);
  const arcProps = useAnimatedProps(
    () => ({ strokeDashoffset: CIRCUMFERENCE * (1 - fraction.get()) }),
    [fraction],
  );

  useEffect(() => {
    fraction.set(withTiming(checkedCount / totalCount, FILL_TIMING));
  }, [fraction, checkedCount, totalCount]);

  const counts = { checked: checkedCount, total: totalCount };
  const label = t('checklist.progress.fraction', counts);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('checklist.progress.label')}
      aria-valuemin={0}
      aria-valuemax={totalCount}
      aria-valuenow={checkedCount}
      aria-valuetext={t('checklist.progress.spokenFraction', counts)}
      style={styles.ring}
    >
      <View style={styles.drawing}>
        <Svg width={SIZE} height={SIZE} fill="none">
          <Circle {...CIRCLE_PROPS} stroke={colors.track} />
          <AnimatedCircle
            {...CIRCLE_PROPS}
            stroke={colors.success}
            strokeDasharray={CIRCUMFERENCE}
            strokeLinecap="round"
            animatedProps={arcProps}
          />
        </Svg>
      </View>
      {/* The ring has a fixed size. The text beside it scales and carries the same count. */}
      <AppText
        variant={label.length > MAX_LARGE_LABEL_LENGTH ? 'button' : 'title'}
        maxFontSizeMultiplier={1}
      >
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center', width: SIZE, height: SIZE },
  // An SVG circle starts at its rightmost point; the rotation moves the start to the top.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
