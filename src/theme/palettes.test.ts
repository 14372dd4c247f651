import { CATEGORIES } from '@/src/music/categories';

import { channelsOf } from './colors';
import { PALETTES } from './palettes';

function luminance(color) {
  const [red, green, blue] = channelsOf(color)
    .map((channel) => channel / 255)
    .map((level) => (level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** The contrast ratio that WCAG 2 defines. */
function contrast(first, second) {
  const [darker, lighter] = [luminance(first), luminance(second)].sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

function pairsUnder(ratio, inks, grounds) {
  return inks.flatMap((ink) =>
    grounds.filter((ground) => contrast(ink, ground) < ratio).map((ground) => [ink, ground]),
  );
}

describe.each(Object.values(PALETTES))('the $scheme palette', (palette) => {
  const { page, canvas, sheet, panel, control, floating, emptyPad, text, secondaryText } = palette;
  const neutrals = [page, canvas, sheet, panel, control, floating, emptyPad];

  test('every text colour has 4.5:1 on every neutral and tinted ground', () => {
    const inks = [text, secondaryText, palette.accentText, palette.dangerText, palette.successText];
    const grounds = [...neutrals, palette.accentTint, palette.dangerTint];
    expect(pairsUnder(4.5, inks, grounds)).toEqual([]);
  });

  test('text on the accent and highlight fills has 4.5:1', () => {
    expect(contrast(palette.onAccent, palette.accentFill)).toBeGreaterThanOrEqual(4.5);
    expect(contrast(palette.onHighlight, palette.highlight)).toBeGreaterThanOrEqual(4.5);
  });

  test('the plus on an empty pad has 3:1', () => {
    expect(contrast(palette.faint, emptyPad)).toBeGreaterThanOrEqual(3);
  });

  test.each(CATEGORIES)('text in and on the %s colour has 4.5:1', (category) => {
    const column = palette.columns[CATEGORIES.indexOf(category)];
    expect([
      ...pairsUnder(4.5, [column.text], [...neutrals, column.tint]),
      ...pairsUnder(4.5, [text, secondaryText], [column.tint]),
      ...pairsUnder(4.5, [column.onFill], [column.fill]),
    ]).toEqual([]);
  });
});
