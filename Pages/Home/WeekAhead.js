import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import Tappable from '../../Components/Tappable';
import { weekdayAndDate, weekdayName } from '../../Engine/calendar/dateWords';
import { colors, space } from '../../styles/theme';

const POINT_HEIGHT = 0.6;

export default function WeekAhead({ scores, onOpen }) {
  return (
    <Panel slim>
      <AppText variant="caption" style={styles.title}>
        Next seven days
      </AppText>
      <View style={styles.days}>
        {scores.map(({ date, total }, index) => (
          <Tappable
            key={date}
            label={`Score ${total}, ${weekdayAndDate(date)}`}
            onPress={() => onOpen(date)}
            style={styles.day}
          >
            <AppText variant="caption" tight>
              {total}
            </AppText>
            <View
              style={[styles.bar, { height: total * POINT_HEIGHT }, index === 0 && styles.today]}
            />
            <AppText variant="caption" tight>
              {weekdayName(date).slice(0, 3)}
            </AppText>
          </Tappable>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.md, paddingTop: space.xs },
  days: { flexDirection: 'row' },
  day: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', gap: 2 },
  bar: { width: 22, borderRadius: 7, backgroundColor: colors.mintDim },
  today: { backgroundColor: colors.mint },
});
