export interface Range {
  min: number;
  max: number;
}

export const GRID_ROWS = 8;
export const GRID_COLUMNS = 8;

export const MAX_NAME_CHARACTERS = 60;
export const MAX_PROMPT_CHARACTERS = 300;
export const MAX_SONG_BARS = 2000;

/** A fader at its minimum is silent. */
export const FADER_DB: Range = { min: -60, max: 6 };
export const PAN: Range = { min: -100, max: 100 };
export const DUCK_DB: Range = { min: 0, max: 24 };
export const CLIP_GAIN_DB: Range = { min: -24, max: 6 };
export const PITCH_SEMITONES: Range = { min: -12, max: 12 };

/** Speeds: 2 plays a clip in half the time. */
export const STRETCHES = [0.5, 1, 1.5, 2] as const;
