/** Reads saved recordings, by their `readableUri`, away from the capture threads. Rejects with ERR_UNEXPECTED. */
export interface VideoFileReader {
  /** Copies the audio track, without encoding it again, to a new MPEG-4 file. One call at a time. */
  extractAudio(videoUri: string, outputUri: string): Promise<void>;
  /** Makes a running `extractAudio` reject. */
  cancelExtraction(): void;
  /** An upright JPEG in base64, of a frame near `timeMs`, whose longer side is at most `sizePx`. */
  createThumbnail(videoUri: string, timeMs: number, sizePx: number): Promise<string>;
}
