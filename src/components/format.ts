import { clamp } from '@/src/music/numbers';

const MINUS = '−';
const NO_BREAK_SPACE = '\u00A0';
const PERCENT = 100;
const SECONDS_PER_MINUTE = 60;
const MINUTES_PER_HOUR = 60;

/** Decimal units, as the storage screens of iOS and Android count them. */
const BYTES_PER_UNIT = 1000;
const BYTE_UNITS = ['B', 'KB', 'MB', 'GB', 'TB'];
const FIRST_UNIT_WITH_DECIMAL = BYTE_UNITS.indexOf('MB');

/** Stretching whole bars by 0.5, 1.5 or 2 leaves halves and thirds, so sixths cover them all. */
const SIXTHS = ['', '⅙', '⅓', '½', '⅔', '⅚'];

/** "+3", "0" or "−2.5", with a true minus sign. */
export function formatSigned(value: number, decimals = 0): string {
  const digits = Math.abs(value).toFixed(decimals);
  if (Number(digits) === 0) return digits;
  return `${value > 0 ? '+' : MINUS}${digits}`;
}

export function formatDecibels(decibels: number): string {
  return `${formatSigned(decibels, 1)} dB`;
}

export function formatBytes(bytes: number): string {
  let unit = 0;
  let amount = bytes;
  while (Math.round(amount) >= BYTES_PER_UNIT && unit < BYTE_UNITS.length - 1) {
    amount /= BYTES_PER_UNIT;
    unit += 1;
  }
  return `${amount.toFixed(unit >= FIRST_UNIT_WITH_DECIMAL ? 1 : 0)} ${BYTE_UNITS[unit]}`;
}

/** "7.7 s" under a minute, then "3:05" and "1:02:05". */
export function formatDuration(seconds: number): string {
  const tenths = seconds.toFixed(1);
  if (Number(tenths) < SECONDS_PER_MINUTE) return `${tenths} s`;
  const twoDigits = (part: number): string => String(part).padStart(2, '0');
  const wholeSeconds = Math.round(seconds);
  const minutes = Math.floor(wholeSeconds / SECONDS_PER_MINUTE);
  const hours = Math.floor(minutes / MINUTES_PER_HOUR);
  const start = hours > 0 ? `${hours}:${twoDigits(minutes % MINUTES_PER_HOUR)}` : minutes;
  return `${start}:${twoDigits(wholeSeconds % SECONDS_PER_MINUTE)}`;
}

/** "4", "½" or "2⅔". */
export function formatBarCount(bars: number): string {
  const sixths = Math.round(bars * SIXTHS.length);
  const whole = Math.floor(sixths / SIXTHS.length);
  const fraction = SIXTHS[sixths % SIXTHS.length];
  return whole === 0 && fraction !== '' ? fraction : `${whole}${fraction}`;
}

/** "½ bar", "1 bar" or "2⅔ bars". */
export function formatBars(bars: number): string {
  return `${formatBarCount(bars)} ${bars > 0 && bars <= 1 ? 'bar' : 'bars'}`;
}

export function formatBpm(bpm: number): string {
  return `${bpm} BPM`;
}

/** "1 clip" or "3 clips", for nouns whose plural adds an s. */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}

/** Reaches 100 only when the work is done. */
export function wholePercent(fraction: number): number {
  return fraction >= 1 ? PERCENT : clamp(Math.round(fraction * PERCENT), 0, PERCENT - 1);
}

/** Details on one line, as in "124 BPM · A minor". Missing ones are left out. */
export function joinDetails(...details: (string | false | undefined)[]): string {
  return details.filter(Boolean).join(' · ');
}

/** Keeps words such as "48 kHz" together where a line wraps. */
export function unbroken(words: string): string {
  return words.replaceAll(' ', NO_BREAK_SPACE);
}
