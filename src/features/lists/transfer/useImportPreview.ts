import { useState } from 'react';

import { useDevice } from '@/src/device/device';
import type { SearchSource } from '@/src/features/search/searchEntries';
import { useSearchSource } from '@/src/features/search/useSearchSource';

import { checkByteCount, ImportRefusedError } from './importLimits';
import { acceptSuggestions, type ImportPreview, type Suggestions } from './importResults';
import { previewImport } from './previewImport';

type ImportState =
  | { phase: 'editing'; error?: string }
  | { phase: 'reading' }
  | { phase: 'previewing'; preview: ImportPreview };

function describeError(error: unknown): string {
  if (error instanceof ImportRefusedError) return error.message;
  return "Couldn't read that file. Save it as UTF-8 text or CSV and try again.";
}

export function useImportPreview() {
  const { pickTextFile } = useDevice();
  const searchSource = useSearchSource();
  const [state, setState] = useState<ImportState>({ phase: 'editing' });

  function loadPreview(
    createPreview: (source: SearchSource) => Promise<ImportPreview | null>,
  ): void {
    if (!searchSource) return;
    setState({ phase: 'reading' });
    createPreview(searchSource).then(
      (preview) => setState(preview ? { phase: 'previewing', preview } : { phase: 'editing' }),
      (error: unknown) => setState({ phase: 'editing', error: describeError(error) }),
    );
  }

  async function previewPickedFile(source: SearchSource): Promise<ImportPreview | null> {
    const file = await pickTextFile();
    if (!file) return null;
    checkByteCount(file.size);
    return previewImport(source, await file.readText(), file.name.replace(/\.\w+$/, ''));
  }

  function acceptEntries(suggestions: Suggestions): void {
    setState((current) =>
      current.phase === 'previewing'
        ? { ...current, preview: acceptSuggestions(current.preview, suggestions) }
        : current,
    );
  }

  return {
    state,
    acceptEntries,
    previewText: (text: string) => loadPreview((source) => previewImport(source, text)),
    previewFile: () => loadPreview(previewPickedFile),
    discardPreview: () => setState({ phase: 'editing' }),
  };
}
