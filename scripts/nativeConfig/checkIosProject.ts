import plist from '@expo/plist';
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { SERVICE_TYPE } from '@/platform/link/NativeLink';
import { listFiles } from '@/scripts/listFiles';

/** Every usage description of the app, with its key in `permissionPrompts`. */
const EXPECTED_PROMPT_KEYS = {
  NSCameraUsageDescription: 'camera',
  NSLocalNetworkUsageDescription: 'localNetwork',
  NSMicrophoneUsageDescription: 'microphone',
  NSPhotoLibraryAddUsageDescription: 'photos',
  NSPhotoLibraryUsageDescription: 'photos',
  NSScreenCaptureUsageDescription: 'screenCapture',
  NSSpeechRecognitionUsageDescription: 'speechRecognition',
};

const EXPECTED_API_REASONS = [
  'NSPrivacyAccessedAPICategoryDiskSpace E174.1 85F4.1',
  'NSPrivacyAccessedAPICategoryFileTimestamp C617.1 3B52.1',
  'NSPrivacyAccessedAPICategorySystemBootTime 35F9.1',
  'NSPrivacyAccessedAPICategoryUserDefaults CA92.1',
];

/** Returns the text of a file in the generated ios/ directory. */
type ReadProjectFile = (relativePath: string) => string;

interface AccessedApi {
  NSPrivacyAccessedAPIType: string;
  NSPrivacyAccessedAPITypeReasons: string[];
}

function readExpectedPrompts(languageCode: string): Record<string, string> {
  const { permissionPrompts } = JSON.parse(readFileSync(`locales/${languageCode}.json`, 'utf8'));
  const entries = Object.entries(EXPECTED_PROMPT_KEYS).map(([plistKey, key]) => [plistKey, permissionPrompts[key]]);
  return Object.fromEntries(entries);
}

/** Each line is `key = "value";`, with JSON's escapes. */
function parseStringsFile(text: string): Record<string, string> {
  const matches = text.matchAll(/^(\w+) = (".*");$/gm);
  return Object.fromEntries(Array.from(matches, ([, key, quotedValue]) => [key, JSON.parse(quotedValue)]));
}

function checkInfoPlist(readFile: ReadProjectFile): void {
  const info = plist.parse(readFile('Viewpair/Info.plist'));
  const usageDescriptions = Object.entries(info).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(Object.fromEntries(usageDescriptions), readExpectedPrompts('en'));
  assert.deepEqual(info.NSBonjourServices, [SERVICE_TYPE]);
  assert.deepEqual(info.UIBackgroundModes, ['screen-capture']);
  assert.equal(info.ITSAppUsesNonExemptEncryption, false, 'ITSAppUsesNonExemptEncryption is not false');
  assert(info.UIApplicationSceneManifest, 'Info.plist lacks UIApplicationSceneManifest');
}

function checkLocalizations(readFile: ReadProjectFile): void {
  const languageCodes = listFiles('locales', '.json').map((filePath) => path.basename(filePath, '.json'));
  const declaredCodes = plist.parse(readFile('Viewpair/Info.plist')).CFBundleLocalizations;
  assert.deepEqual(new Set(declaredCodes), new Set(languageCodes));

  const xcodeProject = readFile('Viewpair.xcodeproj/project.pbxproj');
  for (const languageCode of languageCodes) {
    const stringsPath = `${languageCode}.lproj/InfoPlist.strings`;
    const prompts = parseStringsFile(readFile(`Viewpair/Supporting/${stringsPath}`));
    assert.deepEqual(prompts, readExpectedPrompts(languageCode));
    assert(xcodeProject.includes(stringsPath), `The Xcode project lacks ${stringsPath}`);
  }
}

function checkEntitlements(readFile: ReadProjectFile): void {
  const entitlements = plist.parse(readFile('Viewpair/Viewpair.entitlements'));
  assert.deepEqual(Object.entries(entitlements), [['com.apple.developer.networking.HotspotConfiguration', true]]);
}

function checkPrivacyManifest(readFile: ReadProjectFile): void {
  const manifest = plist.parse(readFile('Viewpair/PrivacyInfo.xcprivacy'));
  const apiReasons = manifest.NSPrivacyAccessedAPITypes.map((api: AccessedApi) =>
    [api.NSPrivacyAccessedAPIType, ...api.NSPrivacyAccessedAPITypeReasons].join(' '),
  );
  assert.deepEqual(apiReasons, EXPECTED_API_REASONS);
  assert.deepEqual(manifest.NSPrivacyCollectedDataTypes, []);
  assert.equal(manifest.NSPrivacyTracking, false, 'NSPrivacyTracking is not false');
}

/** Autolinking skips a pod whose deployment target is above the app's. */
function checkDeploymentTarget(readFile: ReadProjectFile): void {
  assert.equal(JSON.parse(readFile('Podfile.properties.json'))['ios.deploymentTarget'], '17.0');
  for (const podspecPath of listFiles('modules', '.podspec')) {
    assert(readFileSync(podspecPath, 'utf8').includes("{ ios: '17.0' }"), `${podspecPath} does not target iOS 17.0`);
  }
}

export function checkIosProject(projectDirectory: string): void {
  const readFile: ReadProjectFile = (relativePath) =>
    readFileSync(path.join(projectDirectory, 'ios', relativePath), 'utf8');

  checkInfoPlist(readFile);
  checkLocalizations(readFile);
  checkEntitlements(readFile);
  checkPrivacyManifest(readFile);
  checkDeploymentTarget(readFile);
}
