import { getStageLayout } from '@/services/overlays/stageLayout';

const UPRIGHT_STAGE = { width: 360, height: 640 };
const SIDEWAYS_STAGE = { width: 640, height: 360 };

function getLayout(stage, aspectRatio, inputs = {}) {
  const defaults = {
    bottomInset: 0,
    script: null,
    isSheetOpen: false,
    hasPicture: true,
    isMirroring: false,
    lineHeights: { top: 52, bottom: 52 },
  };
  return getStageLayout({ stage, aspectRatio, ...defaults, ...inputs });
}

describe('without a script', () => {
  test.each([
    [UPRIGHT_STAGE, 9 / 16],
    [SIDEWAYS_STAGE, 16 / 9],
  ])('a picture of the same shape fills the stage %j', (stage, aspectRatio) => {
    expect(getLayout(stage, aspectRatio).picture).toEqual({ x: 0, y: 0, ...stage });
  });

  test('the lines take one panel beside an upright picture', () => {
    expect(getLayout(SIDEWAYS_STAGE, 1 / 2)).toMatchObject({
      picture: { x: 20, y: 0, width: 180, height: 360 },
      panel: { x: 220, width: 420 },
    });
  });

  test('with a sheet open, the picture is below the top line', () => {
    const { picture } = getLayout({ width: 360, height: 260 }, 1 / 2, { isSheetOpen: true });

    expect(picture).toEqual({ x: 130, y: 52, width: 100, height: 200 });
  });

  test('a sideways picture leaves the bar below it to messages', () => {
    expect(getLayout({ width: 320, height: 464 }, 16 / 9).picture).toEqual({ x: 0, y: 100, width: 320, height: 180 });
  });
});

describe('with a script', () => {
  test.each([
    ['start', 460],
    ['top', 460],
    ['end', 0],
  ])('an upright picture on a sideways monitor moves away from the %s edge at full size', (edge, expectedX) => {
    const { picture } = getLayout(SIDEWAYS_STAGE, 1 / 2, { script: { edge, length: 200 } });

    expect(picture).toEqual({ x: expectedX, y: 0, width: 180, height: 360 });
  });

  test('a sideways picture on an upright monitor moves below the band at full size', () => {
    const { picture } = getLayout(UPRIGHT_STAGE, 2, { script: { edge: 'top', length: 200 } });

    expect(picture).toEqual({ x: 0, y: 252, width: 360, height: 180 });
  });

  test('a column covers a third of a sideways picture', () => {
    const { picture } = getLayout(SIDEWAYS_STAGE, 16 / 9, { script: { edge: 'start', length: 320 } });

    expect(picture).toMatchObject({ x: expect.closeTo(160), width: expect.closeTo(480) });
  });

  test('a sideways picture beside a column starts below the top line', () => {
    const { picture } = getLayout(SIDEWAYS_STAGE, 16 / 9, { script: { edge: 'start', length: 320 } });

    expect(picture.y).toBe(52);
  });

  test('a tall band covers a third of an upright picture', () => {
    const { picture } = getLayout(UPRIGHT_STAGE, 9 / 16, {
      script: { edge: 'bottom', length: 320 },
      lineHeights: { top: 52, bottom: 0 },
    });

    expect(picture).toMatchObject({ y: expect.closeTo(0), height: expect.closeTo(480) });
  });

  test('a mirrored screen fits between the band and the footer', () => {
    const inputs = { script: { edge: 'top', length: 188 }, isMirroring: true, lineHeights: { top: 52, bottom: 100 } };

    expect(getLayout(UPRIGHT_STAGE, 1 / 2, inputs).picture).toEqual({ x: 105, y: 240, width: 150, height: 300 });
  });
});

describe('with a script and a sheet', () => {
  test('the picture is beside a reduced script on an upright phone', () => {
    const inputs = { script: { edge: 'top', length: 150 }, isSheetOpen: true };

    expect(getLayout({ width: 390, height: 290 }, 1 / 2, inputs)).toMatchObject({
      script: { edge: 'start', length: 260, isReduced: true },
      picture: { x: 260, width: 130 },
    });
  });

  test('without a picture, a reduced script leaves the whole width to the status card', () => {
    const inputs = { script: { edge: 'top', length: 150 }, isSheetOpen: true, hasPicture: false };

    expect(getLayout({ width: 390, height: 290 }, 1 / 2, inputs).script.edge).toBe('top');
  });

  test('the picture is under a reduced script on a sideways phone', () => {
    const inputs = { script: { edge: 'start', length: 370 }, isSheetOpen: true };

    expect(getLayout({ width: 350, height: 390 }, 1 / 2, inputs)).toMatchObject({
      script: { edge: 'top', length: 130, isReduced: true },
      picture: { y: expect.closeTo(78), height: expect.closeTo(312) },
    });
  });
});

describe('with a tall bottom line', () => {
  test('the picture stays while the line is below the face', () => {
    const { picture } = getLayout(UPRIGHT_STAGE, 9 / 16, { lineHeights: { top: 100, bottom: 250 } });

    expect(picture).toEqual({ x: 0, y: 0, ...UPRIGHT_STAGE });
  });

  test('a letterboxed picture moves up at full size', () => {
    const { picture } = getLayout(UPRIGHT_STAGE, 2, { lineHeights: { top: 100, bottom: 400 } });

    expect(picture).toEqual({ x: 0, y: 135, width: 360, height: 180 });
  });

  test('a picture that fills the stage shrinks', () => {
    const { picture } = getLayout(UPRIGHT_STAGE, 9 / 16, { lineHeights: { top: 100, bottom: 360 } });

    expect(picture).toMatchObject({ x: expect.closeTo(45), y: expect.closeTo(0), height: expect.closeTo(480) });
  });

  test('the room for a message does not change', () => {
    const { maxMessageHeight } = getLayout(UPRIGHT_STAGE, 9 / 16, { lineHeights: { top: 100, bottom: 360 } });

    expect(maxMessageHeight).toBeCloseTo(162.67);
  });
});
