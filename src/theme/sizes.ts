/** Sizes are in points. */
export const TOUCH_TARGET = 44;
export const GUTTER = 16;

/** From this window width there is a sidebar, and sheets float in the middle. */
export const WIDE_FROM = 768;
/** Sheets on a tablet, and the column that lists and forms keep to on a wide page. */
export const READING_WIDTH = 640;

export const RADIUS = { control: 10, panel: 12, dialog: 20, sheet: 24 } as const;

export const OPACITY = { disabled: 0.4, pressed: 0.7 } as const;

export const SHADOW = {
  raised: '0 1px 4px rgba(0, 0, 0, 0.3)',
  floating: '0 8px 24px rgba(0, 0, 0, 0.22)',
} as const;
