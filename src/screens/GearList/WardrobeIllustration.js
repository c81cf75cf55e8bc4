import { Circle, G, Path, Rect } from 'react-native-svg';

import { Illustration } from '../../components/Illustration';
import { useTheme } from '../../theme';

/** A clothes rail with pants, a jacket and a free hanger, above a helmet. */
export function WardrobeIllustration() {
  const { colors } = useTheme();

  return (
    <Illustration width={320} height={190}>
      <G fill="none" strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
        <Rect x={0} y={8} width={320} height={7} rx={3.5} fill={colors.track} />
        <Rect x={0} y={180} width={320} height={7} rx={3.5} fill={colors.track} />

        <G id="pants">
          <Path
            d="M38 11a7 7 0 1 1 11 6c-3 2-4 3-4 7v4L14 44h62L45 28"
            stroke={colors.secondaryText}
          />
          <Path d="M20 47h50l6 116H55L45 84l-10 79H14z" fill={colors.track} />
          <Path
            d="M22 58h46M45 58v12M21 108h16M20 120h16M53 108h16M54 120h16"
            stroke={colors.outline}
          />
        </G>

        <G id="jacket" stroke={colors.text}>
          <Path d="M153 11a7 7 0 1 1 11 6c-3 2-4 3-4 7v12" />
          <Path
            d="M141 36h38v10l23 8c6 3 10 7 11 14l11 68-19 3-11-48v61h-68V91l-11 48-19-3 11-68c1-7 5-11 11-14l23-8z"
            fill={colors.accent}
          />
          <Path d="M141 46l19 13 19-13M160 59v93M126 137h68M138 86h11M171 86h11" />
          <Path d="M112 78l13-5M208 78l-13-5" stroke={colors.sun} />
        </G>

        <G id="freeHanger">
          <Path
            d="M268 11a7 7 0 1 1 11 6c-3 2-4 3-4 7v4l-31 16h62l-31-16"
            stroke={colors.secondaryText}
          />
          <Circle cx={275} cy={80} r={21} stroke={colors.accentText} strokeDasharray="4 7" />
          <Path d="M275 72v16M267 80h16" stroke={colors.accentText} />
        </G>

        <G id="helmet">
          <Path
            d="M243 153c2-17 15-28 32-28 18 0 31 13 31 30 0 7-2 13-5 18l-50 7c-6 0-10-4-10-10z"
            fill={colors.sun}
          />
          <Path d="M241 145l32 1c9 0 11 12 2 14l-36 5z" fill={colors.card} />
          <Circle cx={289} cy={153} r={3} fill={colors.card} />
        </G>
      </G>
    </Illustration>
  );
}
