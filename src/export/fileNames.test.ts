import * as fc from 'fast-check';

import { exportFileName } from './fileNames';

describe('export file names', () => {
  it('names a stem after its project and category', () => {
    expect(exportFileName('Night Drive', 'Bass')).toBe('Night Drive_Bass.wav');
  });

  it.each([
    ['a/b', 'a-b.wav'],
    ['a\\b:c*d?e"f<g>h|i', 'a-b-c-d-e-f-g-h-i.wav'],
    ['two\nlines', 'two-lines.wav'],
    [' ..hidden. ', 'hidden.wav'],
    ['..', 'Untitled.wav'],
    ['50% #1', '50% #1.wav'],
    ['夜 🌙', '夜 🌙.wav'],
  ])('turns %j into %j', (projectName, fileName) => {
    expect(exportFileName(projectName)).toBe(fileName);
  });

  it.each([
    ['🎹', 47],
    ['🇧🇷', 23],
    ['👍🏽', 23],
    ['👩‍🎤', 17],
  ])('cuts sixty of %s after a whole one', (emoji, keptCount) => {
    expect(exportFileName(emoji.repeat(60))).toBe(`${emoji.repeat(keptCount)}.wav`);
  });

  it('makes a name of at most 200 bytes, with nothing forbidden, from any text', () => {
    const anyText = fc.string({
      unit: fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
      maxLength: 60,
      size: 'max',
    });
    fc.assert(
      fc.property(anyText, (projectName) => {
        const fileName = exportFileName(projectName, 'Melody');
        expect(Buffer.byteLength(fileName)).toBeLessThanOrEqual(200);
        expect(fileName).not.toMatch(/^[. ]|[/\\:*?"<>|\p{Cc}]/u);
      }),
      { seed: 1 },
    );
  });
});
