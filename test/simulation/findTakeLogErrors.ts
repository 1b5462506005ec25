import type { TestPhone } from '@/test/createTestPhone';

/** Every video in the gallery must be in the monitor's log exactly once, under the same name, and nothing else. */
export function findTakeLogErrors(camera: TestPhone, monitor: TestPhone): string[] {
  const galleryNames = camera.gallery.videos.map(({ fileName }) => fileName).sort();
  const { takes } = monitor.stores.takes.getState();
  const loggedNames = takes
    .map(({ fileName, status }) => (status === 'saved' ? fileName : `${status} ${fileName}`))
    .sort();
  if (new Set(galleryNames).size < galleryNames.length) return [`the gallery repeats a name in [${galleryNames}]`];
  return loggedNames.join() === galleryNames.join()
    ? []
    : [`the log has [${loggedNames}], the gallery [${galleryNames}]`];
}
