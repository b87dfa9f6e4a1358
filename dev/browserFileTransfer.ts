import { getDocumentAsync } from 'expo-document-picker';

import type { FileTransfer } from '@/lib/services/FileTransfer';

/** The preview has no file system or share sheet: it reads an upload and starts a download. */
export const browserFileTransfer: FileTransfer = {
  async pickFile() {
    const { assets } = await getDocumentAsync({ base64: false });
    const file = assets?.[0]?.file;
    if (!file) return null;

    const readBytes = async () => new Uint8Array(await file.arrayBuffer());
    return { name: file.name, byteCount: file.size, readBytes };
  },

  async shareCsvFile(fileName, content) {
    const link = document.createElement('a');
    link.href = URL.createObjectURL(new Blob([content], { type: 'text/csv' }));
    link.download = fileName;
    link.click();
    URL.revokeObjectURL(link.href);
  },
};
