import { LIMITS } from '@/constants/limits';
import type { PickedFile } from '@/lib/services/FileTransfer';
import type { SourceProblem } from '@/lib/transfer/importProblems';

const WORKBOOK_NAME_PATTERN = /\.(xls[xmb]?|ods|numbers)$/i;

/** Decodes a file as strict UTF-8. Expo installs a `TextDecoder` with `fatal` on Hermes. */
export async function readImportFile(
  file: PickedFile,
): Promise<{ text: string } | { problem: SourceProblem }> {
  if (WORKBOOK_NAME_PATTERN.test(file.name)) return { problem: { code: 'workbook' } };
  if (file.byteCount > LIMITS.importByteCount) return { problem: { code: 'tooLarge' } };

  const bytes = await file.readBytes();
  try {
    return { text: new TextDecoder('utf-8', { fatal: true }).decode(bytes) };
  } catch {
    return { problem: { code: 'notUtf8' } };
  }
}
