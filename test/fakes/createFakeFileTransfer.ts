import type { PickedFile } from '@/lib/services/FileTransfer';

/** A `FileTransfer` whose picker is cancelled until the test sets a file. */
export function createFakeFileTransfer() {
  const sharedFiles: { fileName: string; content: string }[] = [];
  let pickedFile: PickedFile | null = null;

  return {
    sharedFiles,
    setPickedFile(name: string, content: string | Uint8Array): void {
      const bytes = typeof content === 'string' ? new TextEncoder().encode(content) : content;
      pickedFile = { name, byteCount: bytes.length, readBytes: async () => bytes };
    },
    pickFile: async () => pickedFile,
    async shareCsvFile(fileName: string, content: string) {
      sharedFiles.push({ fileName, content });
    },
  };
}
