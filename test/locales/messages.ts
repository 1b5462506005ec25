import { readFileSync } from 'node:fs';
import path from 'node:path';

export interface Translation {
  [name: string]: string | Translation;
}

/** Each text by its full key, such as "home.camera.title" or "scripts.wordCount_one". */
export type Messages = Record<string, string>;

const LOCALES_DIRECTORY = path.join(__dirname, '../../locales');

export function readTranslation(languageCode: string): Translation {
  return JSON.parse(readFileSync(path.join(LOCALES_DIRECTORY, `${languageCode}.json`), 'utf8'));
}

export function flattenTranslation(translation: Translation, keyPrefix = ''): Messages {
  const messages: Messages = {};
  for (const [name, value] of Object.entries(translation)) {
    const key = keyPrefix + name;
    if (typeof value === 'string') messages[key] = value;
    else Object.assign(messages, flattenTranslation(value, `${key}.`));
  }
  return messages;
}
