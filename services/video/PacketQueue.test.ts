import { MAX_FRAME_CREDITS } from '@/services/platform/VideoSource';
import { PacketQueue } from '@/services/video/PacketQueue';

function createQueue() {
  const requestKeyframe = jest.fn();
  const queue = new PacketQueue({ requestKeyframe });

  function addPacket(captureTimeMs: number, isKeyframe = false) {
    queue.addPacket(
      { accessUnit: new Uint8Array(10), isKeyframe, captureTimeMs, rotationDegrees: 0 },
      captureTimeMs + 40,
    );
  }

  return { queue, addPacket, requestKeyframe };
}

test.each([
  [MAX_FRAME_CREDITS, undefined],
  [MAX_FRAME_CREDITS + 1, 0],
])('with %i packets, a full link gets the one captured at %s', (packetCount, expectedMs) => {
  const { queue, addPacket } = createQueue();

  for (let index = 0; index < packetCount; index++) addPacket(index);

  expect(queue.takePacket(false)?.captureTimeMs).toBe(expectedMs);
});

test('the first packet after a discard is a keyframe', () => {
  const { queue, addPacket } = createQueue();
  addPacket(50);

  queue.replaceWithKeyframe(100);
  addPacket(90);
  addPacket(120, true);

  expect(queue.takePacket(true)).toMatchObject({ captureTimeMs: 120, isKeyframe: true });
});

test.each([
  [90, 1],
  [110, 2],
])('after a discard at 100 ms, a delta frame captured at %i ms leaves %i requests', (captureTimeMs, expectedCount) => {
  const { queue, addPacket, requestKeyframe } = createQueue();
  queue.replaceWithKeyframe(100);

  addPacket(captureTimeMs);

  expect(requestKeyframe).toHaveBeenCalledTimes(expectedCount);
});
