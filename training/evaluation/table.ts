export type Row = Record<string, string | number>;

export function percent(share: number): string {
  return `${(100 * share).toFixed(1)}%`;
}

/** Prints Markdown, ready for the model card. */
export function printTable(title: string, rows: readonly Row[]): void {
  const headings = Object.keys(rows[0]);
  const cells = [headings, ...rows.map((row) => headings.map((heading) => String(row[heading])))];
  const widths = headings.map((_, column) => Math.max(...cells.map((row) => row[column].length)));
  cells.splice(
    1,
    0,
    widths.map((width) => '-'.repeat(width)),
  );
  const lines = cells.map((row) =>
    row.map((cell, column) => cell.padEnd(widths[column])).join(' | '),
  );
  console.log(`\n${title}\n\n${lines.map((line) => `| ${line} |`).join('\n')}`);
}

export function verdict(isMet: boolean): string {
  return isMet ? 'met' : 'MISSED';
}
