/** The system's dictionaries for the writing systems that set no spaces between words. Hermes has no access to them. */
export interface WordBreaker {
  /** The offsets in `text` at which a word starts, in UTF-16 code units. Those of punctuation may be included. */
  findWordStarts(text: string): number[];
}
