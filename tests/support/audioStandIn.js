// expo-audio as its Android source behaves: a native loop reports while the sound plays, a load
// error arrives on one event only, and the system pauses and plays without asking JavaScript.

class NativePlayer {
  volume = 1;
  loop = false;
  paused = true;
  isLoaded = false;
  duration = 0;
  lockScreen = null;

  addListener(event, listener) {
    if (event === 'playbackStatusUpdate') this.listener = listener;
  }

  report(error = null) {
    this.listener({ playing: !this.paused, isLoaded: this.isLoaded, error });
  }

  replace() {
    Object.assign(this, { isLoaded: false, duration: 0 });
  }

  finishLoading() {
    Object.assign(this, { isLoaded: true, duration: 64 });
    this.report();
  }

  play() {
    this.paused = !this.isLoaded;
  }

  pause() {
    this.paused = true;
  }

  setActiveForLockScreen(isActive, metadata) {
    this.lockScreen = isActive ? metadata : null;
  }

  updateLockScreenMetadata(metadata) {
    this.lockScreen &&= metadata;
  }
}

export const audio = { player: null, mode: null };

export const createAudioPlayer = () => (audio.player = new NativePlayer());

export async function setAudioModeAsync(mode) {
  audio.mode = mode;
}
