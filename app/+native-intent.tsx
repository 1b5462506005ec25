/** A file or a share from another app, which `DocumentExchange` receives. */
const RECEIVED_SOURCE_PATTERN = /^(?:content:|file:|\w+:\/\/expo-sharing)/;

/** expo-router calls this for each incoming URL, and stays on the current screen for null. */
export function redirectSystemPath({ path }: { path: string }): string | null {
  return RECEIVED_SOURCE_PATTERN.test(path) ? null : path;
}
