import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';
import { report } from '../report';

const STATUS_INTERVAL_MS = 250;

/** The app's one expo-audio player. `onStatus` hears its native loop, even on a locked phone. */
export function openLoudspeaker(onStatus) {
  setAudioModeAsync({
    playsInSilentMode: true,
    shouldPlayInBackground: true,
    interruptionMode: 'doNotMix',
  }).catch(report);
  // Empty at first: a load error comes on one event only, so the listener must be there before.
  const player = createAudioPlayer(null, {
    updateInterval: STATUS_INTERVAL_MS,
    // Or iOS would tell the podcast that we interrupted to resume, just as the sleeper drops off.
    keepAudioSessionActive: true,
  });
  player.addListener('playbackStatusUpdate', onStatus);
  let isOnLockScreen = false;

  return {
    load({ file, title }) {
      player.pause();
      player.replace(file);
      player.loop = true;
      const metadata = { title, artist: 'Mindfulness Fortune Journal' };
      // Android ends background audio within minutes unless this is called in the foreground.
      if (isOnLockScreen) player.updateLockScreenMetadata(metadata);
      else player.setActiveForLockScreen(true, metadata, { isLiveStream: true });
      isOnLockScreen = true;
    },
    play() {
      try {
        player.play();
      } catch (error) {
        // iOS refuses the audio session during a call. The sound stays paused, and its file is fine.
        report(error);
      }
    },
    pause: () => player.pause(),
    setVolume(volume) {
      player.volume = volume;
    },
    release() {
      player.pause();
      // On iOS each activation adds button handlers that are never removed, so there it stays on.
      if (!isOnLockScreen || Platform.OS === 'ios') return;
      player.setActiveForLockScreen(false);
      isOnLockScreen = false;
    },
    // Asked of the player, as a status may be stale, and on the web misreports both of these.
    isReady: () => player.isLoaded && player.duration > 0,
    isSounding: () => !player.paused,
  };
}
