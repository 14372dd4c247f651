const HEX = 16;
const CHANNEL_MAX = 255;
const CHANNEL_OFFSETS = [1, 3, 5];

function toHexByte(channel: number): string {
  return Math.round(channel).toString(HEX).padStart(2, '0');
}

/** Red, green and blue of a `#RRGGBB` colour, each from 0 to 255. */
export function channelsOf(color: string): number[] {
  return CHANNEL_OFFSETS.map((offset) => parseInt(color.slice(offset, offset + 2), HEX));
}

export function withOpacity(color: string, opacity: number): string {
  return `${color}${toHexByte(opacity * CHANNEL_MAX)}`;
}

/** The solid colour seen when `color` lies over `ground` at this opacity. */
export function blend(color: string, ground: string, opacity: number): string {
  const under = channelsOf(ground);
  const mixed = channelsOf(color).map(
    (over, index) => over * opacity + under[index] * (1 - opacity),
  );
  return `#${mixed.map(toHexByte).join('')}`;
}
