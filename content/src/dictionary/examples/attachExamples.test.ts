import { findSourcesDirectory } from '../../sources/sourceDirectory';
import { compileDictionary } from '../compileDictionary';
import { getRowId, loadTables } from '../tables/loadTables';
import { compareByFrequency } from '../wordIndex';

const COMPILE_TIMEOUT_MS = 300_000;

const sourcesDirectory = findSourcesDirectory();
const describeWithSources = sourcesDirectory || process.env.CI ? describe : describe.skip;

describeWithSources('with the content sources', () => {
  let entries;

  beforeAll(async () => {
    ({ entries } = await compileDictionary({ sourcesDirectory }));
  }, COMPILE_TIMEOUT_MS);

  test('95% of the 1,000 commonest words have an example', () => {
    const words = entries.filter((entry) => !entry.isPhrase).sort(compareByFrequency);
    const coveredWords = words.slice(0, 1000).filter((word) => word.details.examples.length > 0);
    expect(coveredWords.length).toBeGreaterThanOrEqual(950);
  });

  test('every approved sentence is found', () => {
    const examplesById = new Map(entries.map(({ id, details }) => [id, details.examples]));
    const incompleteRows = loadTables().approvedSentences.filter((row) => {
      const examples = examplesById.get(getRowId(row));
      const hasWrittenExamples = examples.some(({ credit }) => !credit);
      return !hasWrittenExamples && examples.length < row.sentence_ids.length;
    });
    expect(incompleteRows).toEqual([]);
  });
});
