import type { BassFigureName } from '@/src/composer/figures/bassFigures';
import type { KeysFigureName, PadFigureName } from '@/src/composer/figures/chordFigures';
import type { LeadFigureName, VocalFigureName } from '@/src/composer/figures/hookFigures';
import type { PercussionPlayer } from '@/src/composer/figures/percussionFigures';
import type { Lane } from '@/src/composer/rhythm/notation';
import type { KeyMode } from '@/src/music/key';
import type { DrumKit, EffectVoice, PitchedVoice, Sound } from '@/src/synth/score';

/** The settings in which a style's sound differs from the column's usual one. */
export type Settings = Partial<Omit<Sound, 'voice'>>;

/** The figures that a column plays in a style, each with the voices that suit it. */
export type Repertoire<FigureName extends string> = Partial<
  Record<FigureName, readonly PitchedVoice[]>
>;

interface PitchedPart<FigureName extends string> {
  plays: Repertoire<FigureName>;
  sound: Settings;
}

interface DrumPart {
  /** What the beat may be called on a pad. */
  names: readonly string[];
  lanes: readonly Lane[];
  /** Lanes that about half of all takes have. */
  sometimes?: readonly Lane[];
  /** Lanes that take the place of their piece's own in every second bar. */
  secondBar?: readonly Lane[];
  /** The loop may end with one of these. */
  fills: readonly (readonly Lane[])[];
  /** How hard the kit is hit, when that is less than 1. */
  force?: number;
  lateBackbeatMs?: readonly [least: number, most: number];
  sound: Settings;
}

interface PercussionPart {
  ensembles: readonly (readonly PercussionPlayer[])[];
  /** Below 0, the players leave out much of what they would play elsewhere. */
  density?: number;
  sound: Settings;
}

export interface Style {
  usualBpm: number;
  /** 50 is straight and 67 is triplets. */
  swingPercent: readonly [least: number, most: number];
  /** How far a player may drift behind the grid, in steps. A sequencer has 0. */
  loosenessSteps: number;
  kits: readonly DrumKit[];
  /** One chord a bar. Lower case is minor; III, VI and VII come from the natural minor scale. */
  progressions: Record<KeyMode, readonly string[]>;
  Drums: DrumPart;
  Bass: PitchedPart<BassFigureName>;
  Lead: PitchedPart<LeadFigureName>;
  Melody: PitchedPart<KeysFigureName>;
  Pad: PitchedPart<PadFigureName>;
  /** Only sounds that bear looping: risers and impacts come by prompt. */
  FX: { voices: readonly EffectVoice[]; sound: Settings };
  Vocal: PitchedPart<VocalFigureName>;
  Perc: PercussionPart;
}
