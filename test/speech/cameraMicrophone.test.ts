import { connectPhones } from '@/test/connectPhones';

test('a rehearsal on the camera phone starts no speech recognition', async () => {
  const { camera, clock } = await connectPhones({ isPro: true });
  const { prompterController, scriptLibrary } = camera.runtime;
  prompterController.startRehearsal(scriptLibrary.createScript({ title: 'Intro', body: 'Good light is free.' }).id);
  prompterController.choosePacing('followVoice');
  await clock.advanceTime(0);

  prompterController.togglePlayback();

  expect(camera.fakes.speechRecognizer.listeningLocale).toBeNull();
  expect(camera.stores.prompter.getState().voiceFallbackReason).toBe('failed');
});
