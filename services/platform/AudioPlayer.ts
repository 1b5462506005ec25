/** One open audio file. It starts paused, and the operating system can pause it, as for a call. */
export interface AudioPlayback {
  play(): void;
  pause(): void;
  /** Rejects when the file does not load. */
  seekTo(positionMs: number): Promise<void>;
  /** The position that is being heard. On Android it waits for the main thread, so do not call it for each frame. */
  getPositionMs(): number;
  /** 0 until a `seekTo` has resolved. */
  getDurationMs(): number;
  /** Silences it at once. */
  close(): void;
}

export interface AudioPlayer {
  openFile(uri: string): AudioPlayback;
}
