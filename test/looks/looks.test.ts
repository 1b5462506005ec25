import { createDefaultLookName, createUniqueLookName, getLookNameError } from '@/services/looks/lookNames';
import { createPhones, ROUND_TRIP_MS } from '@/test/connectPhones';
import { FULL_CAPABILITIES } from '@/test/FakeCamera';
import { connectWithLook, COURSE_VALUES, startLookSession } from '@/test/looks/connectWithLook';
import { restartPhones } from '@/test/restartPhones';

describe('saving', () => {
  test('keeps the values, the microphone and a small picture', async () => {
    const { look } = await connectWithLook();

    expect(look).toMatchObject({
      name: 'Course',
      cameraName: 'Pixel 9',
      settings: COURSE_VALUES,
      microphone: { kind: 'builtIn' },
      reference: { jpegBase64: 'anBlZw==', frameLayout: { width: 480, height: 270 } },
    });
  });

  test('stores no picture on the camera phone', async () => {
    const { camera } = await connectWithLook();

    expect([...camera.fakes.storage.items.values()].join()).not.toContain('anBlZw==');
  });

  test('a double tap on Save makes one look', async () => {
    const { monitor, getLooks } = await connectWithLook();

    monitor.controller.saveLookDraft('Course');

    expect(getLooks()).toHaveLength(1);
  });

  test('a draft can be named after the link is lost', async () => {
    const { monitor, clock, getLooks } = await connectWithLook();
    await clock.advanceUntilResolved(monitor.controller.captureLookDraft());
    monitor.networkPhone.setWifiEnabled(false);
    await clock.advanceTime(5000);

    monitor.controller.saveLookDraft('Shorts');

    expect(getLooks()).toMatchObject([{ name: 'Course' }, { name: 'Shorts', settings: COURSE_VALUES }]);
  });

  test.each([{ jpegBase64: null }, { pictureLuma: null }])('keeps the values with a decoder of %j', async (fault) => {
    const { monitor, saveLook } = await connectWithLook();
    Object.assign(monitor.fakes.videoDecoder, fault);

    expect(await saveLook('Shorts')).toMatchObject({ name: 'Shorts', settings: COURSE_VALUES, reference: null });
  });

  test('reports a failed write until a retry succeeds', async () => {
    const { monitor, clock, saveLook } = await connectWithLook();
    monitor.fakes.storage.failsWrites = true;
    await saveLook('Shorts');
    expect(monitor.stores.looks.getState().hasSaveFailed).toBe(true);

    monitor.fakes.storage.failsWrites = false;
    await clock.advanceTime(5000);

    expect(monitor.stores.looks.getState().hasSaveFailed).toBe(false);
  });

  test('a free session saves nothing', async () => {
    const { saveLook, getLooks } = await startLookSession(await createPhones());

    await saveLook('Course');

    expect(getLooks()).toEqual([]);
  });
});

describe('applying', () => {
  test('sets every value and releases the locks and the focus point', async () => {
    const { camera, monitor, clock, look, changeSettings } = await connectWithLook({ zoom: 2, evBias: 1 });
    await changeSettings({ zoom: 1, fps: 60, iso: 100, awbLock: true, focusPoint: { x: 0, y: 0 } });

    monitor.controller.applyLook(look.id);
    await clock.advanceTime(ROUND_TRIP_MS);

    const expectedSettings = { zoom: 2, evBias: 1, fps: 30, iso: null, awbLock: false, focusPoint: null };
    expect(camera.getSession().settings).toMatchObject(expectedSettings);
  });

  test('does nothing during a take', async () => {
    const { camera, monitor, clock, look, changeSettings } = await connectWithLook();
    await changeSettings({ zoom: 1 });
    monitor.controller.startRecording();
    await clock.advanceTime(ROUND_TRIP_MS);

    monitor.controller.applyLook(look.id);
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(camera.getSession().settings.zoom).toBe(1);
  });

  test.each([
    [800, [{ kind: 'lookDiffers', name: 'Course' }]],
    [1600, []],
  ])('a camera whose highest ISO is %d gives the notices %j', async (maxIso, expectedNotices) => {
    const previous = await connectWithLook();
    const phones = await restartPhones(previous);
    phones.camera.fakes.camera.capabilities = { ...FULL_CAPABILITIES, isoRange: { min: 50, max: maxIso } };
    const { monitor, clock } = await startLookSession(phones);

    monitor.controller.applyLook(previous.look.id, { reportsDifferences: true });
    await clock.advanceTime(ROUND_TRIP_MS);

    expect(monitor.getSession()).toMatchObject({ settings: { iso: maxIso }, notices: expectedNotices });
  });

  test('a reset deselects the look', async () => {
    const { monitor, getSelectedLook } = await connectWithLook();

    monitor.controller.resetSettings();

    expect(getSelectedLook()).toBeNull();
  });
});

describe('updating', () => {
  test.each([
    ['bmV3', 'bmV3'],
    [null, 'anBlZw=='],
  ])('with the captured picture %s leaves the picture %s', async (jpegBase64, expectedBase64) => {
    const { monitor, clock, look, changeSettings, getLooks } = await connectWithLook();
    await changeSettings({ iso: 200 });
    monitor.fakes.videoDecoder.jpegBase64 = jpegBase64;

    await clock.advanceUntilResolved(monitor.controller.updateLook(look.id));

    expect(getLooks()).toMatchObject([
      { id: look.id, settings: { iso: 200 }, reference: { jpegBase64: expectedBase64 } },
    ]);
  });
});

describe('after a restart', () => {
  test('the renamed look is still selected', async () => {
    const previous = await connectWithLook();
    previous.monitor.runtime.lookLibrary.changeLook(previous.look.id, { name: 'Kurs' });
    await previous.clock.advanceTime(0);

    const { getSelectedLook } = await startLookSession(await restartPhones(previous));

    expect(getSelectedLook()).toEqual({ ...previous.look, name: 'Kurs' });
  });

  test('a deleted look is gone', async () => {
    const previous = await connectWithLook();
    previous.monitor.runtime.lookLibrary.deleteLook(previous.look.id);
    await previous.clock.advanceTime(0);

    const { monitor } = await restartPhones(previous);

    expect(monitor.stores.looks.getState().looks).toEqual([]);
  });
});

describe('names', () => {
  test.each([
    ['  ', 'empty'],
    ['x'.repeat(31), 'tooLong'],
    [' course ', 'duplicate'],
    ['x'.repeat(30), null],
  ])('%j has the error %s', (text, expectedError) => {
    expect(getLookNameError(text, [{ name: 'Course' }])).toBe(expectedError);
  });

  test('the default name skips a number that is in use', () => {
    expect(createDefaultLookName([{ name: 'Look 2' }], (lookNumber) => `Look ${lookNumber}`)).toBe('Look 3');
  });

  test.each([
    ['Course (day 1)', 'Course (day 1) 2'],
    ['Kitchen table by the window am', 'Kitchen table by the window 2'],
  ])('the duplicate %j becomes %j, within the length limit', (name, expectedName) => {
    expect(createUniqueLookName(name, [{ name }])).toBe(expectedName);
  });
});
