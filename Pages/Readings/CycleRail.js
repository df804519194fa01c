import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Hanja from '../../Components/Hanja';
import Tappable from '../../Components/Tappable';
import { pillarAnimal } from '../../Engine/saju/names';
import { colors, layout, space } from '../../styles/tokens';

const STOP_WIDTH = 58;
const DOT = 14;

export default function CycleRail({ cycles, selected, onSelect }) {
  const rail = useRef(null);
  const nowAt = cycles.findIndex(({ isCurrent }) => isCurrent);
  const centreOnNow = ({ nativeEvent }) =>
    rail.current.scrollTo({
      x: Math.max(0, (nowAt + 0.5) * STOP_WIDTH - nativeEvent.layout.width / 2),
      animated: false,
    });

  return (
    <ScrollView
      ref={rail}
      horizontal
      showsHorizontalScrollIndicator={false}
      onLayout={centreOnNow}
      role="tablist"
    >
      {cycles.map((cycle, at) => {
        const isSelected = cycle.index === selected?.index;
        const age = `${cycle.startAge}${cycle.isCurrent ? ' · now' : ''}`;
        return (
          <Tappable
            key={cycle.index}
            role="tab"
            aria-selected={isSelected}
            label={`${pillarAnimal(cycle.pillar)} cycle and its starting age: ${cycle.pillar.hanja}, ${age}`}
            onPress={() => onSelect(cycle)}
            style={styles.stop}
          >
            <Hanja size={18} color={isSelected ? colors.gold : colors.white}>
              {cycle.pillar.hanja}
            </Hanja>
            <View style={styles.track}>
              <View
                style={[
                  styles.line,
                  at === 0 && styles.first,
                  at === cycles.length - 1 && styles.last,
                ]}
              />
              <View style={[styles.halo, isSelected && styles.lit]}>
                <View style={[styles.dot, at <= nowAt && styles.reached]} />
              </View>
            </View>
            <AppText variant="caption" color={cycle.isCurrent && colors.gold} centred tight>
              {age}
            </AppText>
          </Tappable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stop: { width: STOP_WIDTH, justifyContent: 'flex-start' },
  track: layout.centred,
  line: { position: 'absolute', left: 0, right: 0, height: 2, backgroundColor: colors.gold },
  first: { left: '50%' },
  last: { right: '50%' },
  halo: { padding: space.xs + 1, borderRadius: DOT },
  lit: { backgroundColor: `${colors.gold}55` },
  dot: {
    width: DOT,
    height: DOT,
    borderRadius: DOT,
    borderWidth: 2,
    borderColor: colors.gold,
    backgroundColor: colors.slate,
  },
  reached: { backgroundColor: colors.gold },
});
