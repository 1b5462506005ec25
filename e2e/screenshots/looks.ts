import { changeSettings, saveLook } from '@/e2e/support/cameraSettings';
import { expect, test } from '@/e2e/support/monitorScreenshotTest';
import { selectNewScript } from '@/e2e/support/prompter';

const COURSE_VALUES = { fps: 25, iso: 200, shutterNs: 20_000_000, wbKelvin: 5200 } as const;

test('looks and Match', async ({ preview, camera, monitor, captureLiveState }) => {
  await preview.pairPhones({ isPro: true });
  await changeSettings(monitor, COURSE_VALUES);
  await monitor.getButton('Camera settings').click();
  await captureLiveState('looks-empty');

  await camera.setConditions({ tiltDegrees: 6 });
  await saveLook(monitor, 'Course');
  await camera.setConditions({ tiltDegrees: 0, brightnessPercent: 60 });
  await saveLook(monitor, 'Shorts');
  await monitor.getButton('Course').click();
  await monitor.screen.getByRole('switch', { name: 'Match' }).click();
  await expect(monitor.getText(/^Darker/)).toBeVisible();
  await captureLiveState('looks-match');

  await camera.setConditions({ microphone: 'usb' });
  await monitor.getButton('Camera settings').click();
  await captureLiveState('looks-match-picture');

  await monitor.getButton('End Match').click();
  await monitor.getButton('Camera settings').click();
  await monitor.getButton('Course').click();
  await captureLiveState('looks-menu');

  await monitor.getButton('Delete').click();
  await captureLiveState('looks-delete');

  await monitor.getButton('Cancel').click();
  await monitor.getButton('Save look').click();
  await monitor.screen.getByRole('textbox', { name: 'Name' }).fill('Shorts');
  await captureLiveState('looks-name-in-use');
});

test('looks on another camera', async ({ preview, camera, monitor, captureLiveState }) => {
  await camera.setConditions({ cameraHardware: 'basic' });
  await selectNewScript(monitor, 'Welcome back. Today we light a face with one lamp. It costs less than a lunch.');
  await monitor.evaluateRuntime(({ lookLibrary, scriptLibrary, platform }, values) => {
    const [id, savedAt] = [platform.random.createUuid(), platform.clock.getDate().toISOString()];
    const settings = { ...values, resolution: '1080p', zoom: 1, evBias: 0, focus: null, isStabilized: false } as const;
    const content = { savedAt, cameraName: 'Pixel 9', settings, microphone: null, reference: null };
    lookLibrary.saveLook({ id, name: 'Course', createdAt: savedAt, ...content });
    lookLibrary.setScriptLook(scriptLibrary.scripts[0].id, id);
  }, COURSE_VALUES);
  await preview.pairPhones({ isPro: true });
  await monitor.getButton('Teleprompter').click();
  await captureLiveState('looks-offer');

  await monitor.getButton('Apply').click();
  await expect(monitor.getText(/ISO Auto instead of 200/)).toBeVisible();
  await captureLiveState('looks-clamped');

  preview.allowConsoleMessage(/writeRecord/);
  await monitor.getButton('Dismiss').click();
  await monitor.getButton('Camera settings').click();
  await monitor.setConditions({ fault: 'storageWriteFails' });
  await monitor.getButton('Course').click();
  await monitor.getButton('Apply').click();
  await expect(monitor.getText(/^Your looks aren’t saved/)).toBeVisible();
  await captureLiveState('looks-failures');
});
