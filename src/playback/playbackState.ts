/** `starting` and `stopping` are waiting for the bar. */
export type PlayState = 'stopped' | 'starting' | 'playing' | 'stopping';

/** Changes only when something starts, stops or is asked to: never just because time passes. */
export interface PlaybackState {
  isRunning: boolean;
  /** The grid's clips by id, leaving out those that are stopped. Read it with `playStateOf`. */
  clips: Partial<Record<string, PlayState>>;
  /** Fresh clips that are being heard once. Their pads are still stopped. */
  auditionClipIds: string[];
  /** The take of the variation that is being heard. */
  variationAudioPath: string | null;
  /** The arrangement. While it plays, the grid's pads are stopped. */
  song: PlayState;
  /** The whole bar, from 0, that the song plays from. Stopping leaves it at the bar reached. */
  playheadBar: number;
  /** Record is `armed` until the first bar in which a clip of the grid plays. */
  recording: 'off' | 'armed' | 'on';
}

export const AT_REST: PlaybackState = {
  isRunning: false,
  clips: {},
  auditionClipIds: [],
  variationAudioPath: null,
  song: 'stopped',
  playheadBar: 0,
  recording: 'off',
};

export function playStateOf({ clips }: PlaybackState, clipId: string): PlayState {
  return clips[clipId] ?? 'stopped';
}
