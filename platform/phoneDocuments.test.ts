import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { redirectSystemPath } from '@/app/+native-intent';
import { phoneDocuments } from '@/platform/phoneDocuments';

const mockFiles = new Map();
const mockLaunch = { url: null, payloads: [] };
jest.mock('expo-clipboard', () => ({}));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({
  getLinkingURL: () => mockLaunch.url,
  clearInitialURL: () => (mockLaunch.url = null),
}));
jest.mock('expo-sharing', () => ({
  shareAsync: jest.fn(),
  getSharedPayloads: () => mockLaunch.payloads,
  clearSharedPayloads: () => (mockLaunch.payloads = []),
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  FileMode: {},
  File: jest.fn((...segments) => {
    const uri = segments.join('/');
    let offset = 0;
    return {
      uri,
      name: uri.split('/').at(-1),
      type: 'application/rtf',
      size: mockFiles.get(uri)?.length,
      create: () => {},
      write: (bytes) => mockFiles.set(uri, bytes),
      delete: () => mockFiles.delete(uri),
      open: () => ({ readBytes: (length) => mockFiles.get(uri).subarray(offset, (offset += length)), close: () => {} }),
    };
  }),
}));

async function pickFile(bytes) {
  mockFiles.set('file:///cache/7f3a', bytes);
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ name: 'Intro.DOCX', uri: 'file:///cache/7f3a' }] });
  return (await phoneDocuments.pickDocuments())[0];
}

function getLaunchSources(platformName, launch = {}) {
  jest.replaceProperty(Platform, 'OS', platformName);
  Object.assign(mockLaunch, launch);
  const sources = [];
  phoneDocuments.onSourceReceived((getSource) => sources.push(getSource()));
  return sources;
}

test('resolves with no documents when the picker is cancelled', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

  expect(await phoneDocuments.pickDocuments()).toEqual([]);
});

test("reports the picked file's original name and its size", async () => {
  expect(await pickFile(new Uint8Array(1_200))).toMatchObject({ fileName: 'Intro.DOCX', sizeBytes: 1_200 });
});

test('reads a file of several chunks to its end', async () => {
  const bytes = new Uint8Array(9_000_000).fill(7, -1);

  expect(Buffer.compare(await (await pickFile(bytes)).readBytes(Infinity), bytes)).toBe(0);
});

test("deletes the picked file's cached copy", async () => {
  (await pickFile(new Uint8Array(1))).deleteCopy();

  expect(mockFiles.has('file:///cache/7f3a')).toBe(false);
});

test('shares a file that holds the text', async () => {
  await phoneDocuments.shareDocument({ fileName: 'Intro.txt', mimeType: 'text/plain', text: 'Hello' });

  expect(Buffer.from(mockFiles.get(shareAsync.mock.lastCall[0])).toString()).toBe('Hello');
});

test('shares a title with square brackets under a name without them', async () => {
  await phoneDocuments.shareDocument({ fileName: 'Intro [v2].txt', mimeType: 'text/plain', text: 'Hello' });

  expect(shareAsync.mock.lastCall[0]).toBe('file:///cache/Intro _v2_.txt');
});

test('receives the file that launched the app on an iPhone', () => {
  expect(getLaunchSources('ios', { url: 'file:///Inbox/Intro.md' })).toMatchObject([[{ fileName: 'Intro.md' }]]);
});

test.each([
  ['content://files/document/primary%3ADownload%2FMy%20intro.rtf', 'My intro.rtf'],
  ['content://media/external/file/42', '.rtf'],
])('names the file that Android opens as %s', (url, fileName) => {
  expect(getLaunchSources('android', { url })).toMatchObject([[{ fileName }]]);
});

test.each([
  ['Hello there', 'Hello there'],
  ['content://notes/Intro.txt', [{ fileName: 'Intro.txt' }]],
])('receives the Android share of %s, which no URL announces after a restore', (value, expectedSource) => {
  expect(getLaunchSources('android', { payloads: [{ value }] })).toMatchObject([expectedSource]);
});

test.each([{ url: 'content://notes/Intro.txt' }, { payloads: [{ value: 'Hello there' }] }])(
  'does not pass the launch with %j to a second subscriber',
  (launch) => {
    getLaunchSources('android', launch);

    expect(getLaunchSources('android')).toEqual([]);
  },
);

test('ignores a file URL on Android', () => {
  expect(getLaunchSources('android', { url: 'file:///data/data/app.viewpair/databases/RKStorage' })).toEqual([]);
});

test.each([
  ['viewpair://expo-sharing', null],
  ['content://notes/Intro.txt', null],
  ['file:///Inbox/Intro.md', null],
  ['viewpair://scripts', 'viewpair://scripts'],
])('routes %s to %s', (path, expectedPath) => {
  expect(redirectSystemPath({ path })).toBe(expectedPath);
});
