import { getStringAsync } from 'expo-clipboard';
import { useState } from 'react';

import { useServices } from '@/hooks/useServices';
import type { SourceProblem } from '@/lib/transfer/importProblems';
import { readImportFile } from '@/lib/transfer/readImportFile';
import { type ImportTable, parseTable } from '@/lib/transfer/table/parseTable';

export interface LoadedList {
  /** Null for pasted or typed text. */
  fileName: string | null;
  table: ImportTable;
}

type SourceState =
  | { status: 'idle' }
  | { status: 'refused'; problem: SourceProblem }
  | { status: 'loaded'; list: LoadedList };

/** Loads a list from a file, the clipboard or typed text. */
export function useImportSource() {
  const { fileTransfer, crashReporter } = useServices();
  const [state, setState] = useState<SourceState>({ status: 'idle' });

  function loadText(text: string, fileName: string | null = null): void {
    const result = parseTable(text);
    setState(
      'problem' in result
        ? { status: 'refused', problem: result.problem }
        : { status: 'loaded', list: { fileName, table: result.table } },
    );
  }

  function handleReadError(error: unknown): void {
    crashReporter.recordError(error);
    setState({ status: 'refused', problem: { code: 'unreadable' } });
  }

  async function loadFile(): Promise<void> {
    const file = await fileTransfer.pickFile();
    if (!file) return;

    const result = await readImportFile(file);
    if ('problem' in result) setState({ status: 'refused', problem: result.problem });
    else loadText(result.text, file.name);
  }

  return {
    state,
    loadText,
    loadFile: () => loadFile().catch(handleReadError),
    loadClipboard: () => getStringAsync().then(loadText).catch(handleReadError),
    clearSource: () => setState({ status: 'idle' }),
  };
}
