import type { Clock } from '@/services/time/Clock';
import type { FakeVideoDecoder } from '@/test/video/FakeVideoDecoder';

export interface Draw {
  capturedAtMs: number;
  drawnAtMs: number;
}

/** Nearest-rank percentile. */
export function getPercentile(values: number[], percent: number): number {
  const sortedValues = [...values].sort((first, second) => first - second);
  return sortedValues[Math.ceil((values.length * percent) / 100) - 1];
}

/** Returns an array that receives every later draw. */
export function recordDraws(decoder: FakeVideoDecoder, clock: Clock): Draw[] {
  const draws: Draw[] = [];
  decoder.onFrameDrawn(() => {
    draws.push({ capturedAtMs: decoder.displayedPicture!.captureTimeMs, drawnAtMs: clock.getMonotonicMs() });
  });
  return draws;
}

/** The age of the displayed picture at each millisecond. Unlike latency, it grows while frames are skipped. */
export function samplePictureAges(draws: Draw[], startMs: number, endMs: number): number[] {
  const agesMs: number[] = [];
  let index = 0;
  for (let timeMs = Math.max(startMs, draws[0].drawnAtMs); timeMs < endMs; timeMs++) {
    while (index + 1 < draws.length && draws[index + 1].drawnAtMs <= timeMs) index++;
    agesMs.push(timeMs - draws[index].capturedAtMs);
  }
  return agesMs;
}

export function summarizeDraws(draws: Draw[], startMs: number, endMs: number) {
  const latenciesMs = draws
    .filter(({ drawnAtMs }) => drawnAtMs >= startMs && drawnAtMs < endMs)
    .map(({ capturedAtMs, drawnAtMs }) => drawnAtMs - capturedAtMs);
  return {
    p95AgeMs: getPercentile(samplePictureAges(draws, startMs, endMs), 95),
    p95LatencyMs: getPercentile(latenciesMs, 95),
    fps: (latenciesMs.length * 1000) / (endMs - startMs),
  };
}
