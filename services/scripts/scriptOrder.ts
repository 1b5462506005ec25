import type { Script } from '@/services/scripts/Script';

/** Gaps between positions let a move change one record, which storage writes atomically. */
const POSITION_GAP = 2 ** 20;

function findFreePosition(previous: Script | undefined, next: Script | undefined): number | null {
  if (!previous) return next ? next.position - POSITION_GAP : 0;
  if (!next) return previous.position + POSITION_GAP;
  const midpoint = Math.floor((previous.position + next.position) / 2);
  return midpoint > previous.position ? midpoint : null;
}

/** Returns `scripts` with `script` at `index`. A script whose position is unchanged keeps its identity. */
export function insertScript(scripts: Script[], script: Omit<Script, 'position'>, index: number): Script[] {
  const before = scripts.slice(0, index);
  const after = scripts.slice(index);
  const position = findFreePosition(before.at(-1), after.at(0));
  if (position !== null) return [...before, { ...script, position }, ...after];

  // Every new position is below every old one, so the stored order holds if the writes stop partway through the list.
  const firstPosition = scripts[0].position - (scripts.length + 1) * POSITION_GAP;
  return [...before, script, ...after].map((item, itemIndex) => ({
    ...item,
    position: firstPosition + itemIndex * POSITION_GAP,
  }));
}

export function appendScripts(scripts: Script[], newScripts: Omit<Script, 'position'>[]): Script[] {
  const firstPosition = (scripts.at(-1)?.position ?? -POSITION_GAP) + POSITION_GAP;
  return [
    ...scripts,
    ...newScripts.map((script, index) => ({ ...script, position: firstPosition + index * POSITION_GAP })),
  ];
}
