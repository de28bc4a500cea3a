import path from 'node:path';

import { runCommand } from './runCommand';
import { findToneSuspects } from '../audio/audit/findToneSuspects';
import { updateReadingDecisions } from '../audio/audit/updateReadingDecisions';
import { createReadingLookup } from '../audio/knownReadings';
import { loadCedict } from '../dictionary/cedict/loadCedict';
import { compileDictionary } from '../dictionary/compileDictionary';
import { REPOSITORY_ROOT } from '../sources/contentPaths';
import { formatTable } from '../sources/formatTable';
import { openContentSources } from '../sources/openContentSources';
import { writeFileAtomically } from '../sources/writeFileAtomically';

const SUSPECTS_FILE = path.join(REPOSITORY_ROOT, 'content/tone-suspects.tsv');

runCommand(async () => {
  const sources = await openContentSources(console.error);
  await sources.fetchAllRecordings();
  const { entries } = await compileDictionary({ sourcesDirectory: null });
  const getReadings = createReadingLookup(entries, await loadCedict());
  await updateReadingDecisions(sources, getReadings, console.error);

  const updatedSources = await openContentSources(console.error);
  const suspects = await findToneSuspects(entries, updatedSources, getReadings, console.error);
  writeFileAtomically(
    SUSPECTS_FILE,
    formatTable(suspects, ['path', 'speaker', 'hanzi', 'expected', 'heard']),
  );
  console.error(`Wrote ${SUSPECTS_FILE}`);
});
