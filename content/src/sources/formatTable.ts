import Papa from 'papaparse';

/** Formats `rows` as TSV under a header row of `columns`. */
export function formatTable<Row extends object>(
  rows: Row[],
  columns: (keyof Row & string)[],
): string {
  const cells = [columns, ...rows.map((row) => columns.map((column) => row[column]))];
  return `${Papa.unparse(cells, { delimiter: '\t', newline: '\n' })}\n`;
}
