import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';

/** An SVG drawing with a view box of `width` by `height`, scaled to the available width. */
export function Illustration({ width, height, children }) {
  return (
    <View style={[styles.frame, { aspectRatio: width / height }]}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%' },
});
