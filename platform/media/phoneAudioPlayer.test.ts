import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import { phoneAudioPlayer } from '@/platform/media/phoneAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function openFileOn(platform, status = { isLoaded: true, error: null }) {
  Platform.OS = platform;
  setAudioModeAsync.mockClear();
  const player = { seekTo: jest.fn(), addListener: (_eventName, listener) => listener(status) };
  createAudioPlayer.mockReturnValue(player);
  return { player, playback: phoneAudioPlayer.openFile('file:///take.m4a') };
}

test('seeks exactly, in seconds', async () => {
  const { player, playback } = openFileOn('ios');

  await playback.seekTo(1500);

  expect(player.seekTo).toHaveBeenCalledWith(1.5, 0, 0);
});

test('plays on an iPhone in silent mode', async () => {
  await openFileOn('ios').playback.seekTo(0);

  expect(setAudioModeAsync).toHaveBeenCalledWith({ playsInSilentMode: true });
});

test('makes no call that needs the blocked permission on Android', async () => {
  await openFileOn('android').playback.seekTo(0);

  expect(setAudioModeAsync).not.toHaveBeenCalled();
});

test('rejects for a file that does not load', async () => {
  const { playback } = openFileOn('android', { isLoaded: false, error: 'Source error' });

  await expect(playback.seekTo(0)).rejects.toThrow('uri file:///take.m4a does not load: Source error');
});
