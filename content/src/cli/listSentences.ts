import { parseArgs } from 'node:util';

import { runCommand } from './runCommand';
import { correctReadings } from '../dictionary/cedict/correctReadings';
import { loadCedict } from '../dictionary/cedict/loadCedict';
import { compileWords } from '../dictionary/compileWords';
import { readTatoeba } from '../dictionary/examples/readTatoeba';
import { indexSentences, rankSentences } from '../dictionary/examples/sentenceCandidates';
import { createSentenceLexicon } from '../dictionary/examples/sentenceLexicon';
import { getRowId, loadTables } from '../dictionary/tables/loadTables';
import { createWordIndex } from '../dictionary/wordIndex';
import { formatTable } from '../sources/formatTable';
import { readSourceSettings } from '../sources/sourceDirectory';

/** Prints the Tatoeba sentences that could be approved for the headwords given as arguments. */
async function listSentences(): Promise<void> {
  const { positionals: headwords } = parseArgs({ allowPositionals: true });
  if (headwords.length === 0) throw new Error('Usage: npm run -s content:sentences -- HEADWORD...');
  const tables = loadTables();
  const cedict = correctReadings(await loadCedict(), tables.readingCorrections);
  const wordIndex = createWordIndex(compileWords(tables, cedict));
  const unknownHeadwords = headwords.filter((hanzi) => !wordIndex.has(hanzi));
  if (unknownHeadwords.length > 0) throw new Error(`No such word: ${unknownHeadwords.join(', ')}`);

  const sentencesByWord = indexSentences(
    readTatoeba(readSourceSettings().localDirectory),
    createSentenceLexicon(wordIndex, cedict),
  );
  const rows = headwords
    .flatMap((hanzi) => wordIndex.get(hanzi) ?? [])
    .flatMap((word) =>
      rankSentences(word, sentencesByWord.get(getRowId(word)) ?? []).map(
        ({ sentenceId, example }) => ({
          hanzi: word.hanzi,
          reading: word.reading,
          sentence_id: sentenceId,
          chinese: example.hanzi,
          pinyin: example.reading,
          english: example.english,
        }),
      ),
    );
  process.stdout.write(
    formatTable(rows, ['hanzi', 'reading', 'sentence_id', 'chinese', 'pinyin', 'english']),
  );
}

runCommand(listSentences);
