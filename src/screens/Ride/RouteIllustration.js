import { Circle, G, Path } from 'react-native-svg';

import { Illustration } from '../../components/Illustration';
import { useTheme } from '../../theme';

export function RouteIllustration() {
  const { colors } = useTheme();

  return (
    <Illustration width={326} height={170}>
      <Circle cx={256} cy={32} r={27} fill={colors.sun} />
      <Path d="M0 122 63 42l41 46 49-73 76 94 35-34 62 47z" fill={colors.track} />
      <Path d="m153 15 19 24-13-2-8 10-6-11-7 2z" fill={colors.secondaryText} />
      <G stroke={colors.text} strokeWidth={3.5}>
        <Path
          d="M24 154c50 5 122 2 125-13 2-11-26-12-23-21 3-8 26-10 37-9 44 3 70 32 139 21"
          fill="none"
        />
        <Circle cx={24} cy={154} r={9} fill={colors.accent} />
        <Circle cx={163} cy={111} r={9} fill={colors.accent} />
        <Circle cx={302} cy={132} r={9} fill={colors.accent} />
      </G>
    </Illustration>
  );
}
