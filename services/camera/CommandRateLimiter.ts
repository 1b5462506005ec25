import type { Command } from '@/services/protocol/controlMessages';
import type { Clock } from '@/services/time/Clock';

/** Each limit is both the largest burst and the sustained number per second. No hand or remote key reaches one. */
const RATE_LIMITS: Partial<Record<Command['type'], number>> = {
  'photo.take': 10,
  'record.start': 10,
  'record.retake': 5,
  // A gesture can send one change for each frame of a 120 Hz screen.
  'settings.set': 250,
  'record.stop': Infinity,
  'countdown.cancel': Infinity,
};
const DEFAULT_RATE_LIMIT = 50;

/** One token bucket for each command type, so that a flood of one type never blocks another. */
export class CommandRateLimiter {
  private readonly bucketsByType = new Map<Command['type'], { tokenCount: number; updatedAtMs: number }>();

  constructor(private readonly clock: Clock) {}

  /** Returns false when the command exceeds its limit. */
  admitCommand({ type }: Command): boolean {
    const limit = RATE_LIMITS[type] ?? DEFAULT_RATE_LIMIT;
    if (limit === Infinity) return true;
    const nowMs = this.clock.getMonotonicMs();
    const bucket = this.bucketsByType.get(type) ?? { tokenCount: limit, updatedAtMs: nowMs };
    const tokenCount = Math.min(limit, bucket.tokenCount + ((nowMs - bucket.updatedAtMs) * limit) / 1000);
    if (tokenCount < 1) return false;
    this.bucketsByType.set(type, { tokenCount: tokenCount - 1, updatedAtMs: nowMs });
    return true;
  }
}
