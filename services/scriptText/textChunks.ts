/** About 1,000 characters and the rest of the line. A short remainder joins the last chunk. */
const CHUNK_PATTERN = /[^]{1,1000}[^\n]*\n?(?:[^]{1,1000}$)?/g;

/** Whole lines of a text. `id` stays the same through edits. */
export interface TextChunk {
  id: number;
  text: string;
}

/** Splits `text` into chunks, and reuses each of `previousChunks` that lies before or after the edited part. */
export function updateChunks(previousChunks: TextChunk[], text: string): TextChunk[] {
  const editedChunks = [...previousChunks];
  const leadingChunks: TextChunk[] = [];
  const trailingChunks: TextChunk[] = [];
  let editedText = text;
  // The last chunk may end inside a line, so it never leads.
  while (editedChunks.length > 1 && editedText.startsWith(editedChunks[0].text)) {
    editedText = editedText.slice(editedChunks[0].text.length);
    leadingChunks.push(...editedChunks.splice(0, 1));
  }
  while (editedChunks.length > 1 && editedText.endsWith(`\n${editedChunks.at(-1)?.text}`)) {
    trailingChunks.unshift(...editedChunks.splice(-1));
    editedText = editedText.slice(0, -trailingChunks[0].text.length);
  }
  const firstUnusedId = Math.max(0, ...previousChunks.map(({ id }) => id)) + 1;
  const newChunks = (editedText.match(CHUNK_PATTERN) ?? []).map((chunkText, index) => ({
    id: editedChunks.at(index)?.id ?? firstUnusedId + index,
    text: chunkText,
  }));
  return [...leadingChunks, ...newChunks, ...trailingChunks];
}
