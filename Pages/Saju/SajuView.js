import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../Components/AppText';
import Deferred from '../../Components/Deferred';
import LinkButton from '../../Components/LinkButton';
import Notice from '../../Components/Notice';
import Panel from '../../Components/Panel';
import { useProfiles } from '../../Context/ProfilesContext';
import { termName, termOf } from '../../Engine/saju/names';
import { birthWorkings } from '../../Engine/saju/workings';
import { listed } from '../../Engine/text/phrases';
import { layout, space } from '../../styles/tokens';
import ElementTiles from './ElementTiles';
import PillarGrid from './PillarGrid';
import ReadingCards from './ReadingCards';

function timeLine({ birthTime, birthPlace }, { solarTime, solar }) {
  if (birthTime === null) return 'With no birth time, your chart has three pillars.';
  if (solarTime === 'clock') return `${birthTime}, read by the clock.`;
  return `${birthTime} in ${birthPlace.split(',')[0]} is ${solar.time} by the sun.`;
}

const STARTLING_GODS = ['robWealth', 'hurtingOfficer', 'sevenKillings'];

/** Says at once what the harsher old names in this chart stand for. */
function calmWords({ details }) {
  const shown = Object.values(details).flatMap((pillar) => [pillar?.stemGod, pillar?.branchGod]);
  const glosses = STARTLING_GODS.filter((god) => shown.includes(god)).map(
    (god, at) =>
      `${termName('god', god)} ${at === 0 ? 'just ' : ''}means ${termOf('god', god).gloss}`,
  );
  return glosses.length > 0 ? `${listed(glosses)}. ` : '';
}

export default function SajuView() {
  const navigation = useNavigation();
  const { profile, chart } = useProfiles();
  const workings = birthWorkings(profile);

  return (
    <>
      <Panel slim>
        <PillarGrid chart={chart} />
        <View style={styles.notes}>
          <AppText variant="note">
            Saju reads your birth as these pillars; tap any character for its meaning.{' '}
            {calmWords(chart)}
            {timeLine(profile, workings)}
          </AppText>
          {workings.closeCalls.map(({ text }) => (
            <Notice key={text}>{text}</Notice>
          ))}
          <View style={styles.links}>
            <LinkButton
              label="How it was worked out"
              onPress={() => navigation.navigate('Workings')}
            />
            <LinkButton label="Full chart" onPress={() => navigation.navigate('FullChart')} />
          </View>
        </View>
      </Panel>
      <ElementTiles chart={chart} />
      <Deferred>
        <ReadingCards />
      </Deferred>
    </>
  );
}

const styles = StyleSheet.create({
  notes: {
    gap: space.xs,
    paddingHorizontal: space.md,
    paddingTop: space.xs,
    marginBottom: -space.sm,
  },
  links: { ...layout.wrap, rowGap: 0, justifyContent: 'space-between' },
});
