import { useDevice } from '@/src/device/device';
import { useDictionary } from '@/src/features/dictionary/dictionaryStore';
import { showToast } from '@/src/features/toast/toastStore';

import { type ExportFormat, exportList } from './exportList';
import { readListEntryIds, type StudyList } from '../listStorage';

export function useExportList(list: StudyList): (format: ExportFormat) => void {
  const { database, sharing } = useDevice();
  const dictionary = useDictionary();

  async function shareList(format: ExportFormat): Promise<void> {
    const entryIds = await readListEntryIds(database, list.id);
    const entries = entryIds.map((id) => dictionary.entries.findByIdOrPlaceholder(id));
    const { fileName, text } = exportList(list.name, entries, format);
    await sharing.exportTextFile(fileName, text);
  }

  return (format) => void shareList(format).catch(() => showToast("Couldn't export this list."));
}
