import { clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { openCopiedFile, openProvidedFile } from '@/platform/documents/documentFiles';
import type { Unsubscribe } from '@/services/events/EventChannel';
import type { ImportSource } from '@/services/platform/DocumentExchange';

/** expo-sharing announces a share by opening this URL. */
const SHARE_URL_PATTERN = /^\w+:\/\/expo-sharing/;

function isProvidedFile(uri: string): boolean {
  return uri.startsWith('content://');
}

function takeSharedSource(): ImportSource {
  const values = getSharedPayloads().map(({ value }) => value);
  clearSharedPayloads();
  return values.every(isProvidedFile) ? values.map(openProvidedFile) : values.join('\n');
}

/** Android accepts no `file:` URL, with which another app could name this app's private files. */
function findSource(url: string): (() => ImportSource) | null {
  if (Platform.OS === 'ios') return url.startsWith('file:') ? () => [openCopiedFile(url)] : null;
  if (isProvidedFile(url)) return () => [openProvidedFile(url)];
  return SHARE_URL_PATTERN.test(url) ? takeSharedSource : null;
}

/** `Linking.getInitialURL` would miss what arrives while Android restores an app whose process it had ended. */
function findLaunchSource(): (() => ImportSource) | null {
  if (Platform.OS === 'android' && getSharedPayloads().length > 0) return takeSharedSource;
  const url = getLinkingURL();
  return url ? findSource(url) : null;
}

export function subscribeToSources(listener: (getSource: () => ImportSource) => void): Unsubscribe {
  function reportSource(getSource: (() => ImportSource) | null): void {
    // expo-linking keeps the latest URL, which the next subscriber would receive again.
    clearInitialURL();
    if (getSource) listener(getSource);
  }
  reportSource(findLaunchSource());
  const subscription = Linking.addEventListener('url', ({ url }) => reportSource(findSource(url)));
  return () => subscription.remove();
}
