import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import Reason from '../../Components/reading/Reason';
import { BREATHING_PATTERNS } from '../../Engine/meditation/breathing';
import { listed } from '../../Engine/text/phrases';
import { colors, layout, radius } from '../../styles/theme';

export default function DayGuide({ reading: { bestHours, colour, breathing, question } }) {
  return (
    <>
      <Panel title="Best hours" icon="clock-outline">
        <AppText>{listed(bestHours.spans.map(({ from, to }) => `${from} to ${to}`))}</AppText>
        <Reason why={bestHours.why} />
      </Panel>
      <Panel title="Colour" icon="palette-outline">
        <View style={layout.row}>
          <View style={[styles.swatch, { backgroundColor: colour.hex }]} />
          <AppText style={layout.fill}>{colour.name}</AppText>
        </View>
        <Reason why={colour.why} />
      </Panel>
      <Panel title="Breathing" icon="weather-windy">
        <AppText>
          {BREATHING_PATTERNS[breathing.pattern].title} breathing. {breathing.why}
        </AppText>
      </Panel>
      <Panel title="For this evening" icon="weather-night">
        <AppText>{question}</AppText>
      </Panel>
    </>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 32,
    height: 32,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.secondary,
  },
});
