export interface PickedFile {
  name: string;
  byteCount: number;
  readBytes(): Promise<Uint8Array>;
}

export interface FileTransfer {
  /** Resolves with null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  shareCsvFile(fileName: string, content: string): Promise<void>;
}
