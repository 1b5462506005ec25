import { createAudioPlayer, setAudioModeAsync, type AudioPlayer as ExpoAudioPlayer } from 'expo-audio';
import { Platform } from 'react-native';

import type { AudioPlayback, AudioPlayer } from '@/services/platform/AudioPlayer';

/** Resolves with the message of a failure, or with null. */
function waitUntilLoaded(player: ExpoAudioPlayer): Promise<string | null> {
  return new Promise((resolve) => {
    player.addListener('playbackStatusUpdate', ({ isLoaded, error }) => {
      if (isLoaded || error) resolve(error ?? null);
    });
    if (player.isLoaded) resolve(null);
  });
}

function openFile(uri: string): AudioPlayback {
  // Otherwise iOS deactivates the session shortly after a pause, when speech recognition may already be using it.
  const player = createAudioPlayer({ uri }, { keepAudioSessionActive: true });
  const loading = waitUntilLoaded(player);
  let isPlayRequested = false;
  // After a call or a return to the foreground, expo-audio resumes even a player that was paused in the meantime.
  player.addListener('playbackStatusUpdate', ({ playing }) => {
    if (playing && !isPlayRequested) player.pause();
  });
  return {
    play() {
      isPlayRequested = true;
      player.play();
    },
    pause() {
      isPlayRequested = false;
      player.pause();
    },
    async seekTo(positionMs) {
      // Android plays in silent mode anyway, and this call would need MODIFY_AUDIO_SETTINGS there.
      if (Platform.OS === 'ios') await setAudioModeAsync({ playsInSilentMode: true });
      const failureMessage = await loading;
      if (failureMessage !== null) throw new Error(`uri ${uri} does not load: ${failureMessage}`);
      // iOS seeks to any nearby time unless both tolerances are 0.
      await player.seekTo(positionMs / 1000, 0, 0);
    },
    getPositionMs: () => player.currentTime * 1000,
    getDurationMs: () => player.duration * 1000,
    close() {
      player.removeAllListeners('playbackStatusUpdate');
      player.pause();
      player.remove();
      player.release();
    },
  };
}

export const phoneAudioPlayer: AudioPlayer = { openFile };
