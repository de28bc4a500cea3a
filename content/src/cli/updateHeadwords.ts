import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

import { runCommand } from './runCommand';
import { loadCedict } from '../dictionary/cedict/loadCedict';
import { readWordLists } from '../dictionary/headwords/readWordLists';
import { selectHeadwords } from '../dictionary/headwords/selectHeadwords';
import { getRowId, loadTables } from '../dictionary/tables/loadTables';
import { TABLES_DIRECTORY } from '../sources/contentPaths';
import { readSourceSettings } from '../sources/sourceDirectory';

async function updateHeadwords(): Promise<void> {
  const sourcesDirectory = readSourceSettings().localDirectory;
  const tables = loadTables();
  const rows = selectHeadwords(tables, readWordLists(sourcesDirectory), await loadCedict());
  const ids = new Set(rows.map(getRowId));
  const removedIds = tables.headwords.map(getRowId).filter((id) => !ids.has(id));
  if (removedIds.length > 0) {
    throw new Error(
      `User data may refer to ${removedIds.join(', ')}. Migrate it, then delete these rows from headwords.tsv.`,
    );
  }
  const filePath = path.join(TABLES_DIRECTORY, 'headwords.tsv');
  await writeFile(filePath, `${Papa.unparse(rows, { delimiter: '\t', newline: '\n' })}\n`);
  console.log(`Wrote ${rows.length} rows to ${filePath}`);
}

runCommand(updateHeadwords);
