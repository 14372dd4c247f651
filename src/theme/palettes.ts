import { blend } from './colors';

export type Scheme = 'light' | 'dark';

/** One instrument column's colour, in each of the jobs it does. */
export interface ColumnColors {
  /** Waveforms, meters and playing pads. */
  fill: string;
  /** Text and marks on `fill`. */
  onFill: string;
  /** The ground of a clip that is not playing. */
  tint: string;
  /** The colour as text, on any neutral ground or on `tint`. */
  text: string;
}

export interface Palette {
  scheme: Scheme;
  page: string;
  /** The page behind grouped lists. */
  canvas: string;
  /** Sheets, dialogs and the cells of grouped lists. */
  sheet: string;
  /** A panel or button lying on the page: a lane, a mixer strip, a scene. */
  panel: string;
  /** Fields, quiet buttons and selected rows. */
  control: string;
  /** An idle pill, which has to show on a panel as well as on a sheet. */
  pill: string;
  /** Notices and hints, which float over screens and sheets. */
  floating: string;
  emptyPad: string;
  /** The loop's progress along a playing pad. */
  padProgress: string;
  separator: string;
  /** The unfilled part of a slider or progress bar. */
  track: string;
  thumb: string;
  scrim: string;
  /** A see-through grey for header buttons, which lie on pages, canvases and sheets alike. */
  veil: string;
  text: string;
  secondaryText: string;
  /** Marks that only hint, such as the plus on an empty pad. Never text. */
  faint: string;
  /** Icons, playheads and fills that carry no text. */
  accent: string;
  accentText: string;
  accentTint: string;
  /** A ground for `onAccent` text. */
  accentFill: string;
  onAccent: string;
  danger: string;
  dangerText: string;
  dangerTint: string;
  successText: string;
  /** Solo and the loop region. */
  highlight: string;
  onHighlight: string;
  /** In column order. */
  columns: readonly ColumnColors[];
}

const BLACK = '#000000';
const WHITE = '#FFFFFF';
const LIGHT_TINT_OPACITY = 0.16;
const DARK_TINT_OPACITY = 0.2;

function lightColumn(fill: string, text: string, onFill = BLACK): ColumnColors {
  return { fill, text, onFill, tint: blend(fill, WHITE, LIGHT_TINT_OPACITY) };
}

function darkColumn(fill: string, text = fill): ColumnColors {
  return { fill, text, onFill: BLACK, tint: blend(fill, BLACK, DARK_TINT_OPACITY) };
}

const LIGHT: Palette = {
  scheme: 'light',
  page: WHITE,
  canvas: '#F2F2F7',
  sheet: WHITE,
  panel: '#F0F0F5',
  control: '#E9E9EE',
  pill: '#76768A29',
  floating: WHITE,
  emptyPad: '#F6F6F9',
  padProgress: '#000000A6',
  separator: '#C6C6C8',
  track: '#D1D1D6',
  thumb: WHITE,
  scrim: '#00000066',
  veil: '#7878801F',
  text: BLACK,
  secondaryText: '#636366',
  faint: '#8E8E93',
  accent: '#007AFF',
  accentText: '#0062D2',
  accentTint: '#DEEEFF',
  accentFill: '#0071EB',
  onAccent: WHITE,
  danger: '#FF3B30',
  dangerText: '#C9101E',
  dangerTint: '#FFE7E6',
  successText: '#17722F',
  highlight: '#FFCC00',
  onHighlight: BLACK,
  columns: [
    lightColumn('#F08000', '#9E5200'),
    lightColumn('#D9A400', '#806100'),
    lightColumn('#24A848', '#177531'),
    lightColumn('#00A79F', '#00726D'),
    lightColumn('#007AFF', '#0060CE'),
    lightColumn('#5856D6', '#514FCF', WHITE),
    lightColumn('#AF52DE', '#8E35BC'),
    lightColumn('#E9458F', '#B81F65'),
  ],
};

const DARK: Palette = {
  scheme: 'dark',
  page: BLACK,
  canvas: BLACK,
  sheet: '#1C1C1E',
  panel: '#1C1C1E',
  control: '#2C2C2E',
  pill: '#2C2C2E',
  floating: '#2C2C2E',
  emptyPad: '#141416',
  padProgress: WHITE,
  separator: '#38383A',
  track: '#48484A',
  thumb: WHITE,
  scrim: '#000000A6',
  veil: '#7878803B',
  text: WHITE,
  secondaryText: '#9C9CA3',
  faint: '#68686D',
  accent: '#0A84FF',
  accentText: '#409CFF',
  accentTint: '#021A33',
  accentFill: '#0071EB',
  onAccent: WHITE,
  danger: '#FF453A',
  dangerText: '#FF6961',
  dangerTint: '#2B0B09',
  successText: '#30D158',
  highlight: '#FFD60A',
  onHighlight: BLACK,
  columns: [
    darkColumn('#FF9F0A'),
    darkColumn('#FFD60A'),
    darkColumn('#30D158'),
    darkColumn('#3AD6CC'),
    darkColumn('#0A84FF', '#409CFF'),
    darkColumn('#7D7AFF', '#918FFF'),
    darkColumn('#BF5AF2', '#CB78F5'),
    darkColumn('#FF6FB1'),
  ],
};

export const PALETTES: Record<Scheme, Palette> = { light: LIGHT, dark: DARK };
