import {
  fitRectangle,
  getFitTransform,
  getUprightAspectRatio,
  getViewMapping,
  mapFramePointToOffset,
  mapPointToFrame,
  panMagnifier,
} from '@/services/overlays/pictureGeometry';

describe('getUprightAspectRatio', () => {
  test.each([
    [0, 2],
    [90, 0.5],
    [180, 2],
    [270, 0.5],
  ])('a 2:1 frame rotated by %i degrees has the ratio %d', (rotationDegrees, expectedRatio) => {
    expect(getUprightAspectRatio({ width: 200, height: 100, rotationDegrees })).toBe(expectedRatio);
  });
});

describe('fitRectangle', () => {
  test('letterboxes a landscape picture in portrait bounds', () => {
    expect(fitRectangle({ width: 320, height: 580 }, 16 / 9)).toEqual({ x: 0, y: 200, width: 320, height: 180 });
  });

  test('pillarboxes a portrait picture in landscape bounds', () => {
    expect(fitRectangle({ width: 580, height: 320 }, 9 / 16)).toEqual({ x: 200, y: 0, width: 180, height: 320 });
  });

  test('fills bounds of the same aspect ratio', () => {
    expect(fitRectangle({ width: 360, height: 640 }, 9 / 16)).toEqual({ x: 0, y: 0, width: 360, height: 640 });
  });
});

describe('getFitTransform', () => {
  test('scales the picture into the space above a sheet', () => {
    const target = { x: 0, y: 0, width: 360, height: 320 };

    expect(getFitTransform({ width: 360, height: 640 }, target, 9 / 16)).toEqual({
      translateX: 0,
      translateY: -160,
      scale: 0.5,
    });
  });

  test('only moves a picture that already fits beside a sheet', () => {
    const target = { x: 320, y: 0, width: 320, height: 360 };

    expect(getFitTransform({ width: 640, height: 360 }, target, 9 / 16)).toEqual({
      translateX: 160,
      translateY: 0,
      scale: 1,
    });
  });

  test('is the identity before the first layout', () => {
    const emptyBounds = { x: 0, y: 0, width: 0, height: 0 };

    expect(getFitTransform(emptyBounds, emptyBounds, 9 / 16)).toEqual({ translateX: 0, translateY: 0, scale: 1 });
  });
});

describe('mapPointToFrame', () => {
  const picture = { x: 100, y: 50, width: 400, height: 800 };
  // A quarter of the picture's width from its left, and an eighth of its height from its top.
  const tapPoint = { x: 200, y: 150 };

  test.each([
    [0, { x: 0.25, y: 0.125 }],
    [90, { x: 0.125, y: 0.75 }],
    [180, { x: 0.75, y: 0.875 }],
    [270, { x: 0.875, y: 0.25 }],
  ])('inverts a rotation of %i degrees', (rotationDegrees, expectedPoint) => {
    expect(mapPointToFrame(tapPoint, picture, getViewMapping(rotationDegrees, false))).toEqual(expectedPoint);
  });

  test.each([
    [0, { x: 0.75, y: 0.125 }],
    [90, { x: 0.125, y: 0.25 }],
    [180, { x: 0.25, y: 0.875 }],
    [270, { x: 0.875, y: 0.75 }],
  ])('inverts a flip and a rotation of %i degrees', (rotationDegrees, expectedPoint) => {
    expect(mapPointToFrame(tapPoint, picture, getViewMapping(rotationDegrees, true))).toEqual(expectedPoint);
  });

  test('accepts a corner of the picture', () => {
    expect(mapPointToFrame({ x: 500, y: 850 }, picture, getViewMapping(0, false))).toEqual({ x: 1, y: 1 });
  });

  test.each([
    { x: 99, y: 400 },
    { x: 501, y: 400 },
    { x: 300, y: 49 },
    { x: 300, y: 851 },
  ])('returns null for %j in the letterbox', (point) => {
    expect(mapPointToFrame(point, picture, getViewMapping(0, false))).toBeNull();
  });

  test('returns null for an empty picture', () => {
    const emptyPicture = { x: 0, y: 0, width: 0, height: 0 };

    expect(mapPointToFrame({ x: 0, y: 0 }, emptyPicture, getViewMapping(0, false))).toBeNull();
  });
});

describe('the magnifier', () => {
  const picture = { x: 0, y: 0, width: 400, height: 800 };
  const expectPoint = (x, y) => ({ x: expect.closeTo(x), y: expect.closeTo(y) });

  test('maps a tap to the enlarged part of the frame', () => {
    const mapping = getViewMapping(0, false, { x: 0.3, y: 0.7 });

    expect(mapPointToFrame({ x: 400, y: 0 }, picture, mapping)).toEqual(expectPoint(0.5, 0.5));
  });

  test.each(
    [0, 90, 180, 270].flatMap((degrees) => [
      [degrees, false],
      [degrees, true],
    ]),
  )('keeps the frame under the finger at %i degrees with isFlipped %s', (rotationDegrees, isFlipped) => {
    const mapping = getViewMapping(rotationDegrees, isFlipped, { x: 0.5, y: 0.5 });

    const pannedMapping = getViewMapping(
      rotationDegrees,
      isFlipped,
      panMagnifier({ x: 50, y: -120 }, picture, mapping),
    );

    expect(mapFramePointToOffset({ x: 0.5, y: 0.5 }, picture, pannedMapping)).toEqual(expectPoint(50, -120));
  });

  test('stops at the edge of the frame', () => {
    const mapping = getViewMapping(0, false, { x: 0.5, y: 0.5 });

    expect(panMagnifier({ x: 5000, y: -5000 }, picture, mapping)).toEqual(expectPoint(0.2, 0.8));
  });

  test('has no offset for a point that it does not show', () => {
    expect(mapFramePointToOffset({ x: 0.1, y: 0.5 }, picture, getViewMapping(0, false, { x: 0.5, y: 0.5 }))).toBeNull();
  });
});
