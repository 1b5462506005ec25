/** "00:01:02.500", for times below 24 hours. */
export function formatTimestamp(timeMs: number): string {
  return new Date(Math.round(timeMs)).toISOString().slice('1970-01-01T'.length, -'Z'.length);
}
