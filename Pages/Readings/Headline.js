import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import { tonePhrase } from '../../Engine/saju/readings/reasons';
import { capitalised } from '../../Engine/text/phrases';
import { colors, space } from '../../styles/tokens';

export default function Headline({ reading: { headline, tone }, unit }) {
  return (
    <Panel style={{ gap: space.xs }}>
      {tone && (
        <AppText variant="label" color={colors.mint}>
          {capitalised(tonePhrase(tone, unit))}
        </AppText>
      )}
      <AppText variant="title">{headline}</AppText>
    </Panel>
  );
}
