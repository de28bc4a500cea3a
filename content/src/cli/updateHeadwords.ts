import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import Papa from 'papaparse';

import { loadCedict } from '../dictionary/cedict/loadCedict';
import { readWordLists } from '../dictionary/headwords/readWordLists';
import { selectHeadwords } from '../dictionary/headwords/selectHeadwords';
import { loadTables } from '../dictionary/tables/loadTables';
import { TABLES_DIRECTORY } from '../sources/contentPaths';
import { readSourceSettings } from '../sources/sourceDirectory';

async function updateHeadwords(): Promise<void> {
  const sourcesDirectory = readSourceSettings().localDirectory;
  const rows = selectHeadwords(loadTables(), readWordLists(sourcesDirectory), await loadCedict());
  const filePath = path.join(TABLES_DIRECTORY, 'headwords.tsv');
  await writeFile(filePath, `${Papa.unparse(rows, { delimiter: '\t', newline: '\n' })}\n`);
  console.log(`Wrote ${rows.length} rows to ${filePath}`);
}

void updateHeadwords();
