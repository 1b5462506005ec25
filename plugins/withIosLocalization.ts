import type { ExpoConfig } from 'expo/config';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

const LOCALES_DIRECTORY = path.join(__dirname, '../locales');
const DEVELOPMENT_LANGUAGE_CODE = 'en';

type UsageDescriptions = Record<string, string>;

function readUsageDescriptions(languageCode: string): UsageDescriptions {
  const localePath = path.join(LOCALES_DIRECTORY, `${languageCode}.json`);
  const { permissionPrompts = {} } = JSON.parse(readFileSync(localePath, 'utf8'));
  const descriptions = {
    NSCameraUsageDescription: permissionPrompts.camera,
    NSLocalNetworkUsageDescription: permissionPrompts.localNetwork,
    NSMicrophoneUsageDescription: permissionPrompts.microphone,
    NSPhotoLibraryAddUsageDescription: permissionPrompts.photos,
    // Never shown. App Store Connect rejects a binary that links read access to Photos without it.
    NSPhotoLibraryUsageDescription: permissionPrompts.photos,
    NSScreenCaptureUsageDescription: permissionPrompts.screenCapture,
    // On-device recognition shows no prompt, but the App Store requires this of an app that links the API.
    NSSpeechRecognitionUsageDescription: permissionPrompts.speechRecognition,
  };
  for (const [plistKey, text] of Object.entries(descriptions)) {
    if (!text) throw new Error(`permissionPrompts in ${localePath} has no text for ${plistKey}`);
  }
  return descriptions;
}

/** Expo writes each value of InfoPlist.strings between quotes, without escaping it. */
function escapeValues(descriptions: UsageDescriptions): UsageDescriptions {
  return Object.fromEntries(Object.entries(descriptions).map(([key, text]) => [key, text.replace(/["\\]/g, '\\$&')]));
}

/** Declares each language in locales/, and takes the system's permission prompts from its `permissionPrompts`. */
export default function withIosLocalization(config: ExpoConfig): ExpoConfig {
  const languageCodes = readdirSync(LOCALES_DIRECTORY)
    .filter((fileName) => fileName.endsWith('.json'))
    .map((fileName) => path.basename(fileName, '.json'));

  config.locales = Object.fromEntries(
    languageCodes.map((languageCode) => [languageCode, { ios: escapeValues(readUsageDescriptions(languageCode)) }]),
  );
  config.ios = {
    ...config.ios,
    infoPlist: {
      ...config.ios?.infoPlist,
      ...readUsageDescriptions(DEVELOPMENT_LANGUAGE_CODE),
      CFBundleLocalizations: languageCodes,
    },
  };
  return config;
}
