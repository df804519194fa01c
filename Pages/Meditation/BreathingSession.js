import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useEffectEvent, useState } from 'react';
import { AccessibilityInfo, AppState } from 'react-native';
import AppText from '../../Components/AppText';
import Panel from '../../Components/Panel';
import { useAdFreeMoment } from '../../Context/adFreeMoments';
import { breathAt } from '../../Engine/meditation/breathing';
import BreathCircle from './BreathCircle';
import { useNow } from './useNow';

const ACTION_WORDS = { in: 'Breathe in', hold: 'Hold', out: 'Breathe out' };
const FRAME_MS = 33;
const STILL_FULLNESS = 0.6;

function useReducedMotion() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
  }, []);
  return isReduced;
}

/** Follows the clock, not a count of frames, and calls `onEnd` when it is over or out of sight. */
export default function BreathingSession({ pattern, cycles, startedAt, onEnd }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  useAdFreeMoment();
  const isStill = useReducedMotion();
  const breath = breathAt(pattern, cycles, Math.max(0, useNow(FRAME_MS) - startedAt) / 1000);
  const words = ACTION_WORDS[breath?.action];
  const end = useEffectEvent(onEnd);

  useEffect(() => {
    if (words) AccessibilityInfo.announceForAccessibility(words);
    else end();
  }, [words]);

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      (state) => state === 'background' && end(),
    );
    return () => subscription.remove();
  }, []);

  return (
    breath && (
      <Panel>
        <AppText variant="display" centred>
          {words}
        </AppText>
        <BreathCircle
          fullness={isStill ? STILL_FULLNESS : breath.fullness}
          count={breath.secondsLeft}
        />
        <AppText variant="note" centred>
          Cycle {breath.cycle} of {cycles}
        </AppText>
      </Panel>
    )
  );
}
