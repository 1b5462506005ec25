import { expect, test } from '@/e2e/support/test';

const TRIAL_BUTTON = 'Start 7-day free trial';
const LOCKED_CONTROL = 'Camera settings, Pro';

test('a purchase returns to the same live session, with Pro on both phones', async ({ preview, camera, monitor }) => {
  await preview.pairPhones();
  const { sessionId } = await camera.getSession();
  await monitor.getButton(LOCKED_CONTROL).click();

  await monitor.getButton(TRIAL_BUTTON).click();

  await expect(monitor.getButton('Camera settings')).toBeVisible();
  await monitor.waitForDrawnFrames(2);
  expect(await camera.getSession()).toMatchObject({ sessionId, connectionState: 'live', proSource: 'peer' });
});

test('Stop is one tap away on a Paywall that covers a landscape recording', async ({ preview, camera, monitor }) => {
  await monitor.setConditions({ orientation: 'landscape' });
  await preview.pairPhones();
  await preview.startRecording();
  await monitor.getButton(LOCKED_CONTROL).click();
  await expect(monitor.getButton(TRIAL_BUTTON)).toBeInViewport();
  expect(await monitor.frame.boundingBox()).toMatchObject({ width: 844, height: 390 });

  await preview.pressRecordingButton('Stop recording');

  await camera.waitForSavedVideos(1);
  await expect(monitor.getButton(TRIAL_BUTTON)).toBeVisible();
});

test('a slow purchase grants Pro after the user has cancelled and left', async ({ preview, monitor }) => {
  await monitor.getButton('Get Pro').click();
  await expect(monitor.getButton(TRIAL_BUTTON)).toBeVisible();
  await preview.setClockPaused(true);
  await monitor.setConditions({ storeBehavior: 'slow' });
  await monitor.getButton(TRIAL_BUTTON).click();
  await monitor.getButton('Cancel').click();
  await monitor.getButton('Close').click();
  await expect(monitor.getButton('Get Pro')).toBeVisible();

  await preview.advanceTime(5000);

  await expect(monitor.getButton('Pro')).toBeVisible();
});

test('closing the Paywall on one phone of the preview leaves it open on the other', async ({ camera, monitor }) => {
  await monitor.getButton('Get Pro').click();
  await camera.getButton('Get Pro').click();

  await monitor.getButton('Close').click();
  await monitor.openTab('Settings');

  await expect(camera.getButton(TRIAL_BUTTON)).toBeVisible();
});

test('a small phone shows the price, the button and the renewal terms without scrolling', async ({ monitor }) => {
  await monitor.setConditions({ screenSize: 'small' });

  await monitor.getButton('Get Pro').click();

  await expect(monitor.getText(/^\$19\.99$/)).toBeInViewport({ ratio: 1 });
  await expect(monitor.getButton(TRIAL_BUTTON)).toBeInViewport({ ratio: 1 });
  await expect(monitor.getText(/Renews until you cancel/)).toBeInViewport({ ratio: 1 });
});

test('a small phone shows every benefit and the renewal terms in German without scrolling', async ({ monitor }) => {
  await monitor.setConditions({ screenSize: 'small' });
  await monitor.getButton('Get Pro').click();

  await monitor.evaluateRuntime(({ preferences }) => preferences.updateSection('app', { language: 'de' }));

  await expect(monitor.getText(/^4K-Aufnahme/)).toBeInViewport({ ratio: 1 });
  await expect(monitor.getText(/^Danach/)).toBeInViewport({ ratio: 1 });
});
