import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import BarButton from '../../Components/BarButton';
import Hanja from '../../Components/Hanja';
import Panel from '../../Components/Panel';
import { nearestCoveredDate } from '../../Engine/calendar/dates';
import { briefDate } from '../../Engine/calendar/dateWords';
import { tonePhrase } from '../../Engine/saju/readings/reasons';
import { signed } from '../../Engine/text/phrases';
import { colors, radius, space } from '../../styles/tokens';

const TONE_COLORS = { easy: colors.mint, steady: colors.mintDim, slow: colors.outline };
const POINT_HEIGHT = 3;

export default function YearChart({ months, today, onOpen }) {
  const depth = 1 + Math.max(1, ...months.map(({ points }) => -points)) * POINT_HEIGHT;
  return (
    <Panel slim>
      <AppText variant="caption" style={styles.title}>
        How much each month’s elements help you, from −10 to +10. Tap one to read it.
      </AppText>
      <View style={styles.months}>
        {months.map(({ pillar, start, lastDate, points, tone }) => (
          <BarButton
            key={start.date}
            label={`${signed(points)}, ${pillar.hanja}, ${briefDate(start.date)} onward: ${tonePhrase(tone, 'month')}`}
            disabled={
              nearestCoveredDate(lastDate) < start.date || nearestCoveredDate(start.date) > lastDate
            }
            onPress={() => onOpen(nearestCoveredDate(start.date))}
            style={[styles.month, start.date <= today && today <= lastDate && styles.now]}
            figure={signed(points)}
            height={points * POINT_HEIGHT}
            depth={depth}
            color={TONE_COLORS[tone]}
          >
            <Hanja size={14}>{pillar.hanja}</Hanja>
            <AppText variant="caption" tight>
              {briefDate(start.date)}
            </AppText>
          </BarButton>
        ))}
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: space.md, paddingTop: space.xs },
  months: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs, paddingHorizontal: space.xs },
  month: {
    width: '16.66%',
    paddingVertical: space.xs,
    borderRadius: radius.row,
    borderWidth: 2,
    borderColor: colors.clear,
  },
  now: { borderColor: colors.gold },
});
