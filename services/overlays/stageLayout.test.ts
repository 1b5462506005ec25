import { getStageLayout } from '@/services/overlays/stageLayout';

const UPRIGHT_STAGE = { width: 360, height: 640 };
const SIDEWAYS_STAGE = { width: 640, height: 360 };

function getLayout(stage, aspectRatio, inputs = {}) {
  const defaults = { bottomInset: 0, script: null, isSheetOpen: false, mirroringFooterHeight: null };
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

  test('a tall band covers a third of an upright picture', () => {
    const { picture } = getLayout(UPRIGHT_STAGE, 9 / 16, { script: { edge: 'bottom', length: 320 } });

    expect(picture).toMatchObject({ y: expect.closeTo(0), height: expect.closeTo(480) });
  });

  test('a mirrored screen fits between the band and the footer', () => {
    const inputs = { script: { edge: 'top', length: 188 }, mirroringFooterHeight: 100 };

    expect(getLayout(UPRIGHT_STAGE, 1 / 2, inputs).picture).toEqual({ x: 105, y: 240, width: 150, height: 300 });
  });
});
