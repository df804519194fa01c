import { useProfiles } from '../Context/ProfilesContext';
import { pillarName } from '../Engine/saju/names';
import { rolePhrase, withElement } from '../Engine/saju/readings/reasons';
import { rolePoints } from '../Engine/saju/roles';
import { SIGN_NAMES } from '../Engine/sky/natalSigns';
import { signAspect } from '../Engine/sky/signAspects';
import { signed } from '../Engine/text/phrases';
import AppText from './AppText';
import FactRow from './FactRow';
import Sheet from './Sheet';

export default function ScoreSheet({ score, onClose }) {
  const { chart } = useProfiles();
  const { total, base, element, moon, pillar, moonSign, sunSign } = score;
  const worth = (character) =>
    `${withElement(character)} is ${rolePhrase(chart, character.element)} (${signed(rolePoints(chart.roles, character))}).`;

  return (
    <Sheet title="How this adds up" onClose={onClose}>
      <FactRow name="Chance" value={base}>
        A number from 30 to 70, drawn once for this profile and this date. It is pure chance.
      </FactRow>
      <FactRow name="The day’s elements" value={signed(element)}>
        Each day has two Saju characters, and this one is {pillarName(pillar)}. {worth(pillar.stem)}{' '}
        {worth(pillar.branch)}
      </FactRow>
      <FactRow name="The Moon" value={signed(moon)}>
        The Moon is in {SIGN_NAMES[moonSign]} and your Sun sign is {SIGN_NAMES[sunSign]}:{' '}
        {signAspect(sunSign, moonSign).name}.
      </FactRow>
      <FactRow name="Total" value={`${total} of 100`} />
      <AppText variant="note">
        Around 50 is a steady day. The Daily reading follows the day’s elements alone.
      </AppText>
    </Sheet>
  );
}
