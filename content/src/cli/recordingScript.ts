import { runCommand } from './runCommand';
import { createRecordingScript } from '../pack/createRecordingScript';
import { openFullPack } from '../pack/openFullPack';
import { formatTable } from '../sources/formatTable';

runCommand(async () => {
  const rows = await createRecordingScript(await openFullPack());
  process.stdout.write(formatTable(rows, ['hanzi', 'pinyin', 'english', 'file']));
});
