import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import AppText from '../../Components/AppText';
import { colors, layout } from '../../styles/tokens';

const SIZE = 220;
const FULL = SIZE / 2 - 4;
const EMPTY = 44;
const CENTRE = { cx: SIZE / 2, cy: SIZE / 2 };

/** `fullness` runs from 0, lungs empty, to 1. */
export default function BreathCircle({ fullness, count }) {
  return (
    <View style={styles.circle}>
      <Svg width={SIZE} height={SIZE} style={StyleSheet.absoluteFill} aria-hidden>
        <Circle {...CENTRE} r={FULL} fill={colors.navy} stroke={colors.mintDim} strokeWidth={2} />
        <Circle {...CENTRE} r={EMPTY + (FULL - EMPTY) * fullness} fill={colors.mint} />
      </Svg>
      <AppText variant="figure" color={colors.navy}>
        {count}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { ...layout.centred, alignSelf: 'center', width: SIZE, height: SIZE },
});
