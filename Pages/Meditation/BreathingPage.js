import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent, useState } from 'react';
import AppText from '../../Components/AppText';
import EmptyState from '../../Components/EmptyState';
import Panel from '../../Components/Panel';
import PillButton from '../../Components/PillButton';
import Segments from '../../Components/Segments';
import StackScreen from '../../Components/StackScreen';
import Stepper from '../../Components/Stepper';
import { saveSession } from '../../Context/meditation';
import { useProfiles } from '../../Context/ProfilesContext';
import { BREATHING_PATTERNS, CYCLES, cycleSeconds } from '../../Engine/meditation/breathing';
import { capitalised, counted } from '../../Engine/text/phrases';
import { layout } from '../../styles/tokens';
import BreathCircle from './BreathCircle';
import BreathingSession from './BreathingSession';
import { durationOf } from './durations';

const PATTERN_OPTIONS = Object.entries(BREATHING_PATTERNS).map(([value, { title }]) => ({
  value,
  label: title,
}));

function Setup({ pattern, cycles, setPattern, setCycles }) {
  const { phases, purpose } = BREATHING_PATTERNS[pattern];
  return (
    <>
      <Segments options={PATTERN_OPTIONS} value={pattern} onChange={setPattern} />
      <Panel>
        <AppText centred>
          {capitalised(phases.map(({ action, seconds }) => `${action} for ${seconds}`).join(', '))}.{' '}
          {purpose}.
        </AppText>
        <Stepper
          title={counted(cycles, 'cycle')}
          detail={durationOf(cycles * cycleSeconds(pattern))}
          previous={{ icon: 'minus', label: 'Fewer cycles' }}
          next={{ icon: 'plus', label: 'More cycles' }}
          onPrevious={cycles > CYCLES.min ? () => setCycles(cycles - 1) : undefined}
          onNext={cycles < CYCLES.max ? () => setCycles(cycles + 1) : undefined}
        />
        <BreathCircle fullness={0} />
      </Panel>
    </>
  );
}

export default function BreathingPage({ navigation, route }) {
  const { profile } = useProfiles();
  const [pattern, setPattern] = useState(route.params.pattern);
  const [cycles, setCycles] = useState(6);
  const [running, setRunning] = useState(null);
  const [doneSec, setDoneSec] = useState(null);

  function end() {
    const playedMs = Math.min(
      Date.now() - running.startedAt,
      cycles * cycleSeconds(pattern) * 1000,
    );
    saveSession({ ...running, profileId: profile.id, pattern, playedMs });
    setRunning(null);
    setDoneSec(playedMs < 1000 ? null : Math.round(playedMs / 1000));
  }

  const endIfRunning = useEffectEvent(() => running && end());
  useEffect(() => navigation.addListener('beforeRemove', () => endIfRunning()), [navigation]);

  const stage = running ? 'running' : doneSec === null ? 'setup' : 'done';
  const action = {
    setup: {
      label: 'Start',
      onPress: () => setRunning({ id: randomUUID(), startedAt: Date.now() }),
    },
    running: { label: 'End early', look: 'quiet', onPress: end },
    done: { label: 'Done', onPress: () => navigation.goBack() },
  }[stage];

  return (
    <StackScreen title="Breathing" footer={<PillButton {...action} style={layout.fill} />}>
      {stage === 'setup' && <Setup {...{ pattern, cycles, setPattern, setCycles }} />}
      {stage === 'running' && (
        <BreathingSession
          pattern={pattern}
          cycles={cycles}
          startedAt={running.startedAt}
          onEnd={end}
        />
      )}
      {stage === 'done' && (
        <EmptyState
          icon="check-circle-outline"
          title="Session complete"
          message={`${durationOf(doneSec)} of ${BREATHING_PATTERNS[pattern].title} breathing. Sit for a moment before you get up.`}
        >
          <PillButton label="Breathe again" look="quiet" onPress={() => setDoneSec(null)} />
        </EmptyState>
      )}
    </StackScreen>
  );
}
