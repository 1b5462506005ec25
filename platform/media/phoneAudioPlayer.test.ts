import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { EventEmitter } from 'node:events';
import { Platform } from 'react-native';

import { phoneAudioPlayer } from '@/platform/media/phoneAudioPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

function openFileOn(platform, status = { isLoaded: true, error: null }) {
  Platform.OS = platform;
  setAudioModeAsync.mockClear();
  const player = Object.assign(new EventEmitter(), { seekTo: jest.fn(), play: jest.fn(), pause: jest.fn() });
  createAudioPlayer.mockReturnValue(player);
  const playback = phoneAudioPlayer.openFile('file:///take.m4a');
  player.emit('playbackStatusUpdate', status);
  return { player, playback };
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

test('pauses again when the library resumes a paused player', () => {
  const { player, playback } = openFileOn('android');
  playback.play();
  playback.pause();

  player.emit('playbackStatusUpdate', { playing: true });

  expect(player.pause).toHaveBeenCalledTimes(2);
});

test('keeps playing after play', () => {
  const { player, playback } = openFileOn('android');
  playback.play();

  player.emit('playbackStatusUpdate', { playing: true });

  expect(player.pause).not.toHaveBeenCalled();
});

test('rejects for a file that does not load', async () => {
  const { playback } = openFileOn('android', { isLoaded: false, error: 'Source error' });

  await expect(playback.seekTo(0)).rejects.toThrow('uri file:///take.m4a does not load: Source error');
});
