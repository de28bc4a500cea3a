import { readFileSync } from 'node:fs';

import Papa from 'papaparse';
import { z } from 'zod';

/** Reads an unquoted TSV file with a header row. Throws on the first row that `schema` rejects. */
export function readTable<Row>(filePath: string, schema: z.ZodType<Row>): Row[] {
  const { data, errors } = Papa.parse<Record<string, string>>(readFileSync(filePath, 'utf8'), {
    delimiter: '\t',
    header: true,
    fastMode: true,
    skipEmptyLines: true,
  });
  const createRowError = (rowIndex: number, reason: string) => {
    const cells = Object.values(data[rowIndex] ?? {}).join(' | ');
    return new Error(`${filePath}, row ${rowIndex + 2} (${cells}): ${reason}`);
  };
  const [parseError] = errors;
  if (parseError) throw createRowError(parseError.row ?? 0, parseError.message);
  return data.map((cells, rowIndex) => {
    const result = schema.safeParse(cells);
    if (!result.success) throw createRowError(rowIndex, z.prettifyError(result.error));
    return result.data;
  });
}
