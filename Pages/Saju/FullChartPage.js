import AppText from '../../Components/AppText';
import Deferred from '../../Components/Deferred';
import Panel from '../../Components/Panel';
import StackScreen from '../../Components/StackScreen';
import { useProfiles } from '../../Context/ProfilesContext';
import { useFortuneDate } from '../../Context/TodayContext';
import { fullDate } from '../../Engine/calendar/dateWords';
import { ELEMENTS } from '../../Engine/saju/cycle';
import { godOf } from '../../Engine/saju/gods';
import { cycleOn } from '../../Engine/saju/luck';
import { characterName, elementName, termName, termOf } from '../../Engine/saju/names';
import { knownPositions } from '../../Engine/saju/pillars';
import { structureReason } from '../../Engine/saju/readings/destinyLife';
import { contactName } from '../../Engine/saju/readings/reasons';
import {
  helpfulReason,
  strengthDoubts,
  strengthReason,
} from '../../Engine/saju/readings/strengthWords';
import { stageOf } from '../../Engine/saju/stages';
import { ROLE_POINTS } from '../../Engine/saju/weights';
import { capitalised, listed, sentences } from '../../Engine/text/phrases';
import TermFact from './TermFact';

const inKorean = (kind, key) => `${termOf(kind, key).hangul} ${termOf(kind, key).hanja}`;
const hanjaList = (characters) => characters.map(({ hanja }) => hanja).join(' ');

function Pillars({ chart: { pillars, details, voidBranches, samjae } }) {
  return (
    <Panel title="Inside the pillars" icon="pillar">
      {knownPositions(pillars).map((position) => {
        const { hidden, stage, isVoid } = details[position];
        const stems = hidden.map(({ stem, god }) => `${stem.hanja} ${termName('god', god)}`);
        return (
          <TermFact
            key={position}
            name={termName('pillar', position)}
            value={`${pillars[position].hanja} ${pillars[position].hangul}`}
            detail={`Hidden stems: ${stems.join(', ')}.\n${termName('stage', stage)} (${termOf('stage', stage).hangul})${isVoid ? ', and void' : ''}.`}
            terms={[
              ['concept', 'hiddenStems'],
              ['concept', 'lifeStages'],
              ['concept', 'tenGods'],
            ]}
          />
        );
      })}
      <TermFact
        name="Void"
        value={hanjaList(voidBranches)}
        detail="The two branches that sit more lightly in your life."
      />
      <TermFact
        name="Three Careful Years"
        value={hanjaList(samjae)}
        detail={`By custom, ${listed(samjae.map(characterName))} years are for upkeep.`}
      />
    </Panel>
  );
}

function Strength({ chart }) {
  const { strength, structure, roles } = chart;
  return (
    <Panel title="Strength and structure" icon="scale-balance">
      <TermFact
        name={termName('strength', strength.level)}
        value={inKorean('strength', strength.level)}
        detail={sentences(strengthReason(chart), strengthDoubts(chart))}
        terms={[['concept', 'strength']]}
      />
      <TermFact
        name={termName('structure', structure.key)}
        value={inKorean('structure', structure.key)}
        detail={structureReason(chart)}
        terms={[['concept', 'structure']]}
      />
      {Object.keys(ROLE_POINTS).map((role) => (
        <TermFact
          key={role}
          name={termName('role', role)}
          value={elementName(ELEMENTS.find((element) => roles[element] === role))}
          detail={sentences(
            `${inKorean('role', role)}.`,
            role === 'helpful' && helpfulReason(chart),
          )}
        />
      ))}
    </Panel>
  );
}

function Contacts({ chart: { contacts } }) {
  return (
    <Panel title="Combinations and clashes" icon="vector-intersection">
      {contacts.length === 0 && <AppText>Your pillars make no contact with each other.</AppText>}
      {contacts.map((contact) => (
        <TermFact
          key={contact.kind + contact.positions}
          name={contactName(contact)}
          value={contact.hanja}
          detail={`${capitalised(listed(contact.positions))} · ${inKorean('contact', contact.kind)}`}
          terms={[['concept', 'contacts']]}
        />
      ))}
    </Panel>
  );
}

function Stars({ chart: { stars } }) {
  return (
    <Panel title="Stars" icon="star-four-points-outline">
      {stars.length === 0 && <AppText>None of the ten stars falls in your chart.</AppText>}
      {stars.map(({ star, position, hanja }) => (
        <TermFact
          key={star + position}
          name={termName('star', star)}
          value={hanja}
          detail={`${capitalised(position)} · ${inKorean('star', star)}`}
          terms={[
            ['star', star],
            ['concept', 'stars'],
          ]}
        />
      ))}
    </Panel>
  );
}

function Cycles({ chart }) {
  const { luck, dayMaster } = chart;
  const current = cycleOn(chart, useFortuneDate());
  const god = (character) => termName('god', godOf(dayMaster, character));
  const about = luck.isApproximate ? 'about ' : '';
  return (
    <Panel title="Ten-year cycles" icon="timeline-clock-outline">
      <AppText>
        They run {luck.forward ? 'forward' : 'backward'} from your month pillar. The first starts
        {luck.isApproximate ? ' around' : ' on'} {fullDate(luck.startDate)}, which counts as {about}
        age {luck.startAge}.
      </AppText>
      {luck.cycles.map(({ index, pillar, startAge, startDate }) => (
        <TermFact
          key={index}
          name={`${capitalised(`${about}age`)} ${startAge}${index === current?.index ? ' · now' : ''}`}
          value={`${pillar.hanja} ${pillar.hangul}`}
          detail={`From ${startDate.slice(0, 4)}. ${god(pillar.stem)} over ${god(pillar.branch)}, ${termName('stage', stageOf(dayMaster, pillar.branch))}.`}
          terms={[['concept', 'luckCycle']]}
        />
      ))}
    </Panel>
  );
}

export default function FullChartPage() {
  const { chart } = useProfiles();
  return (
    <StackScreen title="Full chart">
      <Pillars chart={chart} />
      <Deferred>
        <Strength chart={chart} />
        <Contacts chart={chart} />
        <Stars chart={chart} />
        <Cycles chart={chart} />
      </Deferred>
    </StackScreen>
  );
}
