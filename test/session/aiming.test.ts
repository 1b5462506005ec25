import { connectAndRecord, connectPhones } from '@/test/connectPhones';
import { recordTake } from '@/test/takes/recordTake';

async function countViewfinderFrames({ camera, clock }, durationMs: number) {
  const initialCount = camera.fakes.videoDecoder.drawnFrameCount;
  await clock.advanceTime(durationMs);
  return camera.fakes.videoDecoder.drawnFrameCount - initialCount;
}

function isViewfinderOpen({ camera }) {
  return camera.stores.cameraRole.getState().isViewfinderOpen;
}

describe('the viewfinder', () => {
  async function openViewfinder(options = {}) {
    const phones = await connectPhones(options);
    phones.camera.controller.reportTouch();
    await phones.clock.advanceTime(2000);
    return phones;
  }

  test('decodes nothing before a touch', async () => {
    expect(await countViewfinderFrames(await connectPhones(), 3000)).toBe(0);
  });

  test("draws every frame of the monitor's stream after a touch", async () => {
    expect(await countViewfinderFrames(await openViewfinder(), 3000)).toBe(6);
  });

  test('stops decoding 20 s after the touch', async () => {
    const phones = await openViewfinder();

    await phones.clock.advanceTime(18_000);

    expect(await countViewfinderFrames(phones, 3000)).toBe(0);
  });

  test('stays open for 20 s after the last touch', async () => {
    const phones = await openViewfinder();

    phones.camera.controller.reportTouch();
    await phones.clock.advanceTime(19_900);

    expect(isViewfinderOpen(phones)).toBe(true);
  });

  test('closes with Screen off', async () => {
    const phones = await openViewfinder();

    phones.camera.controller.setScreenOff(true);

    expect(isViewfinderOpen(phones)).toBe(false);
  });

  test('does not open while mirroring', async () => {
    expect(isViewfinderOpen(await openViewfinder({ mode: 'mirror' }))).toBe(false);
  });

  test('resumes after a decoder error', async () => {
    const phones = await openViewfinder();

    phones.camera.fakes.videoDecoder.emitError();
    await phones.clock.advanceTime(2000);

    expect(await countViewfinderFrames(phones, 3000)).toBe(6);
  });

  test('shows no frozen picture when frames stop', async () => {
    const { camera, clock } = await openViewfinder();

    camera.fakes.camera.isPaused = true;
    await clock.advanceTime(1500);

    expect(camera.stores.cameraRole.getState().viewfinderLayout).toBeNull();
  });

  test('keeps the camera from resting while it is touched', async () => {
    const { camera, clock } = await connectPhones();
    await clock.advanceTime(115_000);

    camera.controller.reportTouch();
    await clock.advanceTime(10_000);

    expect(camera.getSession().captureState).toBe('active');
  });

  describe('while the monitor replays a take', () => {
    async function openDuringReplay() {
      const phones = await connectPhones();
      phones.monitor.controller.openReplay((await recordTake(phones)).id);
      await phones.clock.advanceTime(3000);
      phones.camera.controller.reportTouch();
      await phones.clock.advanceTime(2000);
      return phones;
    }

    test('draws every frame', async () => {
      expect(await countViewfinderFrames(await openDuringReplay(), 3000)).toBe(6);
    });

    test('lets the encoder rest once it has closed', async () => {
      const { camera, clock } = await openDuringReplay();
      camera.controller.closeViewfinder();
      await clock.advanceTime(2000);
      const onPacket = jest.fn();
      camera.fakes.camera.onPacket(onPacket);

      await clock.advanceTime(3000);

      expect(onPacket).not.toHaveBeenCalled();
    });
  });

  describe('without a link', () => {
    async function openWithoutLink() {
      const phones = await connectAndRecord();
      phones.monitor.networkPhone.setWifiEnabled(false);
      await phones.clock.advanceTime(10_000);
      phones.camera.controller.reportTouch();
      await phones.clock.advanceTime(2000);
      return phones;
    }

    test('runs the encoder itself', async () => {
      const phones = await openWithoutLink();

      phones.camera.controller.reportTouch();

      expect(await countViewfinderFrames(phones, 5000)).toBe(10);
    });

    test('hands the encoder back to the monitor', async () => {
      const { monitor, clock } = await openWithoutLink();
      monitor.networkPhone.setWifiEnabled(true);
      await clock.advanceTime(25_000);
      const initialCount = monitor.fakes.videoDecoder.drawnFrameCount;

      await clock.advanceTime(3000);

      expect(monitor.fakes.videoDecoder.drawnFrameCount - initialCount).toBe(6);
    });
  });
});

describe('the level', () => {
  async function tiltCamera(tiltDegrees: number) {
    const phones = await connectPhones();
    phones.camera.fakes.camera.tiltDegrees = tiltDegrees;
    await phones.clock.advanceTime(2000);
    return phones;
  }

  test.each([
    [4, 4],
    [357, -3],
    [275, 5],
    [91, null],
  ])('shows a phone at %i° as %s on both phones', async (tiltDegrees, expectedDegrees) => {
    const { camera, monitor } = await tiltCamera(tiltDegrees);

    expect([camera, monitor].map((phone) => phone.getSession().levelDegrees)).toEqual([
      expectedDegrees,
      expectedDegrees,
    ]);
  });

  test.each([
    [800, 0],
    [2000, null],
  ])('%i ms after the camera is straightened, it is %s', async (waitMs, expectedDegrees) => {
    const { camera, monitor, clock } = await tiltCamera(4);

    camera.fakes.camera.tiltDegrees = 0;
    await clock.advanceTime(waitMs);

    expect(monitor.getSession().levelDegrees).toBe(expectedDegrees);
  });

  test('disappears when the camera points down', async () => {
    const { camera, monitor, clock } = await tiltCamera(4);

    camera.fakes.camera.tiltDegrees = null;
    await clock.advanceTime(2000);

    expect(monitor.getSession().levelDegrees).toBeNull();
  });

  test('holds still under a sensor that alternates between two angles', async () => {
    const { camera, clock } = await tiltCamera(4);
    const shownValues = new Set();

    for (let index = 0; index < 20; index++) {
      camera.fakes.camera.tiltDegrees = 4 + (index % 2);
      await clock.advanceTime(100);
      shownValues.add(camera.getSession().levelDegrees);
    }

    expect([...shownValues]).toEqual([4]);
  });
});
