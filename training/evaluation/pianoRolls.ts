import type { Note } from '@/src/music/note';

export interface PianoRoll {
  title: string;
  notes: readonly Note[];
  bars: number;
  barSteps: number;
}

const WIDTH = 440;
const HEIGHT = 76;
const GAP = 20;
const LEAST_SEMITONES = 14;

function drawRoll({ title, notes, bars, barSteps }: PianoRoll): string {
  const pitches = notes.map(({ pitch }) => pitch);
  const highest = Math.max(...pitches);
  const noteHeight = HEIGHT / Math.max(LEAST_SEMITONES, highest - Math.min(...pitches) + 1);
  const stepWidth = WIDTH / (bars * barSteps);
  const barBoxes = Array.from(
    { length: bars },
    (_, bar) =>
      `<rect x="${(bar * WIDTH) / bars}" width="${WIDTH / bars}" height="${HEIGHT}" fill="#f2f2f7" stroke="#aaa"/>`,
  );
  const noteBoxes = notes.map(
    ({ step, lateSteps = 0, lengthSteps, pitch, velocity }) =>
      `<rect x="${(step + lateSteps) * stepWidth}" y="${(highest - pitch) * noteHeight}" width="${lengthSteps * stepWidth}" height="${noteHeight}" fill="#0050c0" fill-opacity="${velocity}" stroke="#fff" stroke-width="0.6"/>`,
  );
  return [`<text y="-4">${title.replaceAll('&', '&amp;')}</text>`, ...barBoxes, ...noteBoxes].join(
    '\n',
  );
}

/** A sheet of piano rolls as an SVG picture. Louder notes are darker. */
export function drawPianoRolls(rows: readonly (readonly PianoRoll[])[]): string {
  const left = (column: number): number => GAP + column * (WIDTH + GAP);
  const top = (row: number): number => GAP + row * (HEIGHT + GAP);
  const rolls = rows.flatMap((rollsOfRow, row) =>
    rollsOfRow.map(
      (roll, column) =>
        `<g transform="translate(${left(column)} ${top(row)})">${drawRoll(roll)}</g>`,
    ),
  );
  const size = `width="${left(rows[0].length)}" height="${top(rows.length)}"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" ${size} font-family="sans-serif" font-size="12">
<rect ${size} fill="#fff"/>
${rolls.join('\n')}
</svg>`;
}
