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

/** On Android, only React Native reads the launch intent after expo-sharing has put its URL there. */
async function takeLaunchUrl(): Promise<string | null> {
  if (Platform.OS === 'android') return Linking.getInitialURL();
  const url = getLinkingURL();
  clearInitialURL();
  return url;
}

export function subscribeToSources(listener: (getSource: () => ImportSource) => void): Unsubscribe {
  function handleUrl(url: string | null): void {
    const getSource = url ? findSource(url) : null;
    if (getSource) listener(getSource);
  }
  void takeLaunchUrl().then(handleUrl);
  const subscription = Linking.addEventListener('url', ({ url }) => handleUrl(url));
  return () => subscription.remove();
}
