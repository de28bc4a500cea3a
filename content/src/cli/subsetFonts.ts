import { loadCedict } from '../dictionary/cedict/loadCedict';
import { GB2312_HANZI } from '../dictionary/characterSets';
import { compileEntries } from '../dictionary/compileDictionary';
import { loadTables } from '../dictionary/tables/loadTables';
import { getDisplayedText } from '../dictionary/validateEntries';
import { FONTS_DIRECTORY } from '../fonts/fontFiles';
import { writeFontSubsets } from '../fonts/writeFontSubsets';

async function subsetFonts(): Promise<void> {
  const entries = compileEntries(loadTables(), await loadCedict());
  const characters = new Set([...GB2312_HANZI, ...entries.map(getDisplayedText).join('')]);
  await writeFontSubsets([...characters]);
  console.log(`Wrote subsets for ${characters.size} content characters to ${FONTS_DIRECTORY}`);
}

void subsetFonts();
