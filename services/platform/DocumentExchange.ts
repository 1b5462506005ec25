export interface PickedDocument {
  fileName: string;
  /** Known before the file is read, so that a huge file is refused without loading it. */
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
}

export interface TextDocument {
  fileName: string;
  mimeType: string;
  text: string;
}

/** The system's document picker and share sheet. */
export interface DocumentExchange {
  /** Resolves with null when the user cancels. */
  pickDocument(): Promise<PickedDocument | null>;
  shareDocument(document: TextDocument): Promise<void>;
}
