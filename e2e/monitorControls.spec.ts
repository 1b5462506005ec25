import type { Phone } from '@/e2e/support/Phone';
import type { Region } from '@/e2e/support/pictures';
import { WINDOW_PANE } from '@/e2e/support/studioScene';
import { expect, test } from '@/e2e/support/test';

// Parts of the studio in an upright 9:16 picture that no control covers.
const WALL: Region = [0.66, 0.23, 0.76, 0.27];
const FLIPPED_WINDOW_PANE: Region = [0.89, 0.36, 0.98, 0.42];
const WINDOW_EDGE: Region = [0.08, 0.36, 0.18, 0.42];

const RULER_STOP_SPACING = 20;

/** The mean color of `region`, and its sharpness as the largest step in green between adjacent pixels. */
async function sampleRegion(monitor: Phone, region: Region) {
  const png = await monitor.screen.getByTestId('monitor-picture').screenshot();
  return monitor.page.evaluate(
    async ({ url, region: [left, top, right, bottom] }) => {
      const bitmap = await createImageBitmap(await (await fetch(url)).blob());
      const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d')!;
      context.drawImage(bitmap, 0, 0);
      const { data, width, height } = context.getImageData(
        left * bitmap.width,
        top * bitmap.height,
        (right - left) * bitmap.width,
        (bottom - top) * bitmap.height,
      );
      const sample = { red: 0, green: 0, blue: 0, sharpness: 0 };
      for (let index = 0; index < width * height; index += 1) {
        sample.red += data[index * 4] / (width * height);
        sample.green += data[index * 4 + 1] / (width * height);
        sample.blue += data[index * 4 + 2] / (width * height);
        const step = index % width === 0 ? 0 : Math.abs(data[index * 4 + 1] - data[index * 4 - 3]);
        sample.sharpness = Math.max(sample.sharpness, step);
      }
      return sample;
    },
    { url: `data:image/png;base64,${png.toString('base64')}`, region },
  );
}

/** Retries while the picture is gray, because a slow machine makes it stale at times. */
async function measureRegion(monitor: Phone, region: Region) {
  const sample = await sampleRegion(monitor, region);
  const isStale = sample.red === sample.green && sample.green === sample.blue && sample.green < 128;
  return isStale ? measureRegion(monitor, region) : sample;
}

function pollRegion(monitor: Phone, region: Region, measure: 'red' | 'green' | 'blue' | 'sharpness') {
  return expect.poll(async () => (await measureRegion(monitor, region))[measure], { timeout: 40_000 });
}

/** Opens the ruler called `name` and drags it. A positive `stopCount` selects a stop further to the right. */
async function dragRuler(monitor: Phone, name: string, stopCount: number) {
  await monitor.getButton(new RegExp(`^${name}`)).click();
  const ruler = monitor.screen.getByRole('slider', { name });
  await ruler.hover();
  const { x, y, width, height } = (await ruler.boundingBox())!;
  const distance = stopCount * RULER_STOP_SPACING;
  const startX = distance > 0 ? x + width - RULER_STOP_SPACING : x + RULER_STOP_SPACING;
  const { mouse } = monitor.page;
  await mouse.move(startX, y + height / 2);
  await mouse.down();
  await mouse.move(startX - distance, y + height / 2, { steps: 10 });
  await mouse.up();
}

async function clickPicture(monitor: Phone, xFraction: number, yFraction: number) {
  const { x, y, width, height } = (await monitor.screen.getByTestId('monitor-picture').boundingBox())!;
  await monitor.page.mouse.click(x + width * xFraction, y + height * yFraction);
}

test.beforeEach(async ({ preview }) => {
  await preview.pairPhones({ isPro: true });
});

for (const [name, stopCount] of [
  ['Exposure compensation', 4],
  ['ISO', 4],
  ['Shutter', -5],
] as const) {
  test(`the ${name} ruler brightens the picture`, async ({ monitor }) => {
    const { green } = await measureRegion(monitor, WALL);

    await dragRuler(monitor, name, stopCount);

    await pollRegion(monitor, WALL, 'green').toBeGreaterThan(green * 1.2);
  });
}

test('the white balance ruler warms the picture', async ({ monitor }) => {
  const { blue } = await measureRegion(monitor, WINDOW_PANE);

  await dragRuler(monitor, 'White balance', 12);

  await pollRegion(monitor, WINDOW_PANE, 'blue').toBeLessThan(blue - 10);
});

test('the focus ruler sharpens the background', async ({ monitor }) => {
  await monitor.waitForDrawnFrames(5);
  const { sharpness } = await measureRegion(monitor, WINDOW_EDGE);

  await dragRuler(monitor, 'Focus', 12);

  await pollRegion(monitor, WINDOW_EDGE, 'sharpness').toBeGreaterThan(sharpness * 1.1);
});

test('a tap on the background focuses on it', async ({ camera, monitor }) => {
  const getLensPosition = async () => (await camera.getSession()).sensorValues.focus;
  await expect.poll(getLensPosition).not.toBeNull();
  const subjectLensPosition = await getLensPosition();

  await clickPicture(monitor, 0.5, 0.18);

  await expect.poll(getLensPosition).toBeGreaterThan(subjectLensPosition!);
});

test('the zoom slider moves the window out of the picture', async ({ monitor }) => {
  await pollRegion(monitor, WINDOW_PANE, 'blue').toBeGreaterThan(220);

  await monitor.screen.getByRole('slider', { name: 'Zoom' }).click();

  await pollRegion(monitor, WINDOW_PANE, 'blue').toBeLessThan(150);
});

test('with exposure locked, dimmer light darkens the picture', async ({ camera, monitor }) => {
  const { green } = await measureRegion(monitor, WALL);
  await monitor.getButton('Camera settings').click();
  await monitor.screen.getByRole('switch', { name: 'Exposure lock' }).click();
  await expect.poll(async () => (await camera.getSession()).settings.aeLock).toBe(true);

  await camera.setConditions({ lighting: 'lamp' });

  await pollRegion(monitor, WALL, 'green').toBeLessThan(green * 0.8);
});

test('with color locked, warmer light tints the picture', async ({ camera, monitor }) => {
  const { blue } = await measureRegion(monitor, WINDOW_PANE);
  await monitor.getButton('Camera settings').click();
  await monitor.screen.getByRole('switch', { name: 'Color lock' }).click();
  await expect.poll(async () => (await camera.getSession()).settings.awbLock).toBe(true);

  await camera.setConditions({ lighting: 'lamp' });

  await pollRegion(monitor, WINDOW_PANE, 'blue').toBeLessThan(blue - 20);
});

test('a drag pans the magnifier to the window', async ({ monitor }) => {
  await monitor.getButton(/^Focus/).click();
  await monitor.getButton('Magnifier').click();
  await pollRegion(monitor, WINDOW_PANE, 'blue').toBeLessThan(200);
  const { x, y, width, height } = (await monitor.screen.getByTestId('monitor-picture').boundingBox())!;
  const { mouse } = monitor.page;

  await mouse.move(x + 10, y + height / 2);
  await mouse.down();
  await mouse.move(x + width - 10, y + height / 3, { steps: 8 });
  await mouse.up();

  await pollRegion(monitor, WINDOW_PANE, 'blue').toBeGreaterThan(220);
});

test('Flip picture moves the window to the other side', async ({ monitor }) => {
  await pollRegion(monitor, FLIPPED_WINDOW_PANE, 'blue').toBeLessThan(150);

  await monitor.getButton('Flip picture').click();

  await pollRegion(monitor, FLIPPED_WINDOW_PANE, 'blue').toBeGreaterThan(220);
});

test('false color paints the clipped window red', async ({ monitor }) => {
  await monitor.getButton('Monitoring tools').click();

  await monitor.screen.getByRole('switch', { name: 'False color' }).click();

  await expect
    .poll(async () => {
      const { red, blue } = await measureRegion(monitor, WINDOW_PANE);
      return red - blue;
    })
    .toBeGreaterThan(150);
});
