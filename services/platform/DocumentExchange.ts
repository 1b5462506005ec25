import type { Subscribe } from '@/services/events/EventChannel';

export interface PickedDocument {
  fileName: string;
  /** Known before the file is read, so that a huge file is refused without loading it. */
  sizeBytes: number;
  /** Reads from the start of the file. */
  readBytes(maxBytes: number): Promise<Uint8Array>;
  /** Deletes the copy that the system made for the app, never the user's file. */
  deleteCopy(): void;
}

export interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

export interface BinaryDocument extends Omit<TextDocument, 'text'> {
  bytes: Uint8Array<ArrayBuffer>;
}

/** Files, or plain text. */
export type ImportSource = PickedDocument[] | string;

/** The system's document picker, clipboard and share sheet. */
export interface DocumentExchange {
  /** Resolves with no documents when the user cancels. */
  pickDocuments(): Promise<PickedDocument[]>;
  /** Empty when the clipboard holds no text, or when the user denies the paste. */
  readClipboardText(): Promise<string>;
  shareDocument(document: TextDocument | BinaryDocument): Promise<void>;
  /** Another app shared something or opened a file with this one. What launched the app goes to the first listener. */
  onSourceReceived: Subscribe<() => ImportSource>;
}
