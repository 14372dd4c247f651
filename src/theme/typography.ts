import { StyleSheet } from 'react-native';

/** How far text may grow inside a surface that cannot scroll, such as the grid or a top bar. */
export const FITTED_FONT_SCALE = 1.25;
/** Large titles and notices grow no further than this, and from it on list rows stack. */
export const LARGE_FONT_SCALE = 1.5;

export const TYPE = StyleSheet.create({
  counter: { fontSize: 36, fontWeight: '300', fontVariant: ['tabular-nums'] },
  largeTitle: { fontSize: 34, fontWeight: '700' },
  sidebarTitle: { fontSize: 28, fontWeight: '700' },
  sheetTitle: { fontSize: 22, fontWeight: '600' },
  emptyTitle: { fontSize: 20, fontWeight: '600' },
  title: { fontSize: 17, fontWeight: '600' },
  rowTitle: { fontSize: 17, fontWeight: '500' },
  body: { fontSize: 17 },
  button: { fontSize: 16, fontWeight: '500' },
  input: { fontSize: 16 },
  caption: { fontSize: 14, lineHeight: 19 },
  heading: { fontSize: 12, letterSpacing: 0.3, textTransform: 'uppercase' },
  strongLabel: { fontSize: 13, fontWeight: '600' },
  label: { fontSize: 13, fontWeight: '500' },
  value: { fontSize: 12, fontVariant: ['tabular-nums'] },
  tag: { fontSize: 11, fontWeight: '600' },
  small: { fontSize: 11 },
  tiny: { fontSize: 10 },
});

export type TextVariant = keyof typeof TYPE;
