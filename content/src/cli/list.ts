import { runCommand } from './runCommand';
import { createListRecord, readDetailedEntries } from '../pack/listEntries';
import { openFullPack } from '../pack/openFullPack';

runCommand(async () => {
  const entries = await readDetailedEntries(await openFullPack());
  console.log(entries.map((entry) => JSON.stringify(createListRecord(entry))).join('\n'));
});
