import { randomUUID } from 'expo-crypto';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import SoundPlayer from '../Device/audio/SoundPlayer';
import { localDate } from '../Device/clock';
import { sessions, storeSession } from '../Storage/sessionStore';
import { attempt } from './attempt';
import { useStored } from './useStored';

/** A session with no `soundId` is a breathing one. Under a second, nothing happened. */
export async function saveSession({
  id,
  profileId,
  soundId = null,
  pattern = null,
  startedAt,
  playedMs,
}) {
  if (playedMs < 1000) return false;
  const start = new Date(startedAt);
  return attempt('Could not save the session', () =>
    storeSession({
      id,
      profileId,
      date: localDate(start),
      kind: soundId ? 'sound' : 'breath',
      soundId,
      pattern,
      durationSec: Math.round(playedMs / 1000),
      startedAt: start.toISOString(),
    }),
  );
}

export const soundPlayer = new SoundPlayer(saveSession);
AppState.addEventListener('change', () => soundPlayer.check());

export const toggleSound = (sound, profileId) =>
  soundPlayer.toggle(sound, { id: randomUUID(), profileId });

export const useSoundState = () =>
  useSyncExternalStore(soundPlayer.subscribe, soundPlayer.getState);

export const useRecentSessions = (profileId, count) =>
  useStored(sessions, sessions.loadRecent, profileId, count);
