import { loadScriptLibrary } from '@/test/scripts/loadScriptLibrary';

export async function createLibrary(...titles) {
  const setup = await loadScriptLibrary();
  const ids = titles.map((title, index) => setup.library.createScript({ title, body: `Body of ${title}` }, index));
  await setup.library.saveChanges();
  return { ...setup, ids };
}

export function getTitles(scripts) {
  return scripts.map(({ title }) => title);
}
