import type { FakeMedium } from '@/dev/network/FakeMedium';
import { samplePictureAges } from '@/test/video/drawStatistics';
import { recordTraffic } from '@/test/video/recordTraffic';
import { startSteadyStream } from '@/test/video/startVideoStream';

test.each([
  ['wifi', 'streamBytes'],
  ['direct', 'streamBytes'],
  ['usb', 'datagramBytes'],
] as const)('a stream over %s adds no %s', async (transport, unusedRoute) => {
  const { link, measurePicture } = await startSteadyStream({ transport });
  const traffic = recordTraffic(link);

  const { fps } = await measurePicture(200);

  expect([fps, traffic[unusedRoute]]).toEqual([30, 0]);
});

test('a network that blocks datagrams does not delay the first picture', async () => {
  const { draws } = await startSteadyStream({ link: { blocksDatagrams: true } });

  // One frame interval, and 2 ms on the link.
  expect(draws[0].drawnAtMs).toBeCloseTo(35.33);
});

describe.each<[string, FakeMedium['transformDatagram']]>([
  ['all datagrams', () => []],
  ["the monitor's datagrams", ({ sender, bytes }) => (sender === 'monitor' ? [] : [bytes])],
  ['large datagrams', ({ bytes }) => (bytes.length > 1000 ? [] : [bytes])],
])('when %s stop in mid-session', (_, transformDatagram) => {
  let stream: Awaited<ReturnType<typeof startSteadyStream>>;

  beforeAll(async () => {
    stream = await startSteadyStream({ link: { delayMs: 5 } });
    stream.link.transformDatagram = transformDatagram;
    await stream.clock.advanceTime(2000);
  });

  test('the picture is back within half a second', () => {
    expect(Math.max(...samplePictureAges(stream.draws, 1500, 3000))).toBeLessThan(50);
  });

  test('the stream needs no keyframe and logs no error', () => {
    expect([stream.source.keyframeCount, stream.failedOperations]).toEqual([1, []]);
  });
});

test('video moves to the stream within half a second when only one large datagram in 100 ms gets through', async () => {
  const { clock, link } = await startSteadyStream();
  const traffic = recordTraffic(link);
  let nextPassAtMs = 0;
  link.transformDatagram = ({ bytes }) => {
    if (bytes.length <= 1000) return [bytes];
    if (clock.getMonotonicMs() < nextPassAtMs) return [];
    nextPassAtMs = clock.getMonotonicMs() + 100;
    return [bytes];
  };

  await clock.advanceTime(500);

  expect(traffic.streamBytes).toBeGreaterThan(10_000);
});

test('video returns to datagrams when they get through again', async () => {
  const { clock, link } = await startSteadyStream();
  link.blocksDatagrams = true;
  await clock.advanceTime(1000);
  link.blocksDatagrams = false;
  await clock.advanceTime(1000);
  const traffic = recordTraffic(link);

  await clock.advanceTime(500);

  expect(traffic.streamBytes).toBe(0);
});

test('the picture is back within 100 ms of a 1.5 s outage, long before TCP would retry', async () => {
  const { clock, link, measurePicture } = await startSteadyStream();
  link.radio.isDown = true;
  await clock.advanceTime(1500);

  link.radio.isDown = false;
  await clock.advanceTime(100);

  expect((await measurePicture(1000)).p95AgeMs).toBeLessThan(50);
});

test('a link that has only slowed gets no frame twice', async () => {
  const { clock, link } = await startSteadyStream();
  const traffic = recordTraffic(link);

  link.bitsPerSecond = 300_000;
  await clock.advanceTime(3000);

  expect(traffic.streamBytes).toBe(0);
});
