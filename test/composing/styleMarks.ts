import type { StyleId } from '@/src/composer/styleNames';
import { SEMITONES_PER_OCTAVE } from '@/src/music/key';
import type { Note } from '@/src/music/note';

import type { ComposedClip, ComposedRow } from './composeRow';
import { hitsOn, isSounding, looped, onsetsOf, pitchedClips, pitchesOf } from './noteMeasures';

const BAR_STEPS = 16;
const BEATS = [0, 4, 8, 12];
const BACKBEAT = [4, 12];
const QUIETEST_FULL_HIT = 0.6;
/** 82 Hz. */
const HIGHEST_SUB_PITCH = 40;
const GLOSSY_VOICES = ['supersaw', 'square', 'pluck', 'stab', 'glassPad', 'vocoder', 'sawBass'];

/** Whether both bars of the Drums have a hit on every one of these steps. */
function covers(hits: Note[], steps: number[]): boolean {
  const onsets = onsetsOf(hits);
  return steps.every((step) => onsets.includes(step) && onsets.includes(step + BAR_STEPS));
}

function snares({ Drums }: ComposedRow, leastVelocity = QUIETEST_FULL_HIT): Note[] {
  return hitsOn(Drums, 'snare', 'clap').filter(({ velocity }) => velocity >= leastVelocity);
}

function velocityRange(notes: Note[]): number {
  const velocities = notes.map(({ velocity }) => velocity);
  return Math.max(...velocities) - Math.min(...velocities);
}

const countPitches = (clip: ComposedClip): number => new Set(pitchesOf(clip)).size;
const hasFourOnTheFloor = ({ Drums }: ComposedRow): boolean => covers(hitsOn(Drums, 'kick'), BEATS);
const hasRolls = ({ Drums }: ComposedRow): boolean =>
  Drums.notes.some(({ step }) => !Number.isInteger(step));
const avoidsBackbeat = (row: ComposedRow): boolean =>
  snares(row).every(({ step }) => !BACKBEAT.includes(step % BAR_STEPS));
const isStraight = ({ Drums, Bass }: ComposedRow): boolean =>
  Drums.context.swing === 0.5 &&
  [...Drums.notes, ...Bass.notes].every(({ lateSteps }) => !lateSteps);

/** What a row in 4/4 at its usual tempo must do, or a producer would call it another style. */
export const STYLE_MARKS: Record<StyleId, Record<string, (row: ComposedRow) => boolean>> = {
  house: {
    'has a kick on every beat': hasFourOnTheFloor,
    'has a hat on every offbeat': ({ Drums }) => covers(hitsOn(Drums, 'openHat'), [2, 6, 10, 14]),
  },
  techno: {
    'stays on one chord': ({ Pad }) => Pad.context.chords.length === 1,
    'has no tune to sing': ({ Lead, Bass }) => countPitches(Lead) <= 3 && countPitches(Bass) <= 3,
    'keeps its tone moving': ({ Bass, Melody, Pad }) =>
      [Bass, Melody, Pad].every(({ sound }) => sound.movement >= 0.7),
  },
  trance: {
    'does not swing': isStraight,
    'is wet': ({ Lead, Melody, Pad }) =>
      [Lead, Melody, Pad].every(({ sound }) => sound.reverb >= 0.3),
    'has a kick on every beat to pump against': hasFourOnTheFloor,
    'keeps the Bass off the kick': ({ Bass }) =>
      Bass.notes.every(({ step }) => !BEATS.includes(step % BAR_STEPS)),
  },
  'drum-and-bass': {
    'is not four-on-the-floor': (row) => !hasFourOnTheFloor(row),
    'has ghost notes': ({ Drums }) =>
      hitsOn(Drums, 'snare').filter(({ velocity }) => velocity < 0.5).length >= 4,
    'has a sub': ({ Bass }) => Math.min(...pitchesOf(Bass)) <= HIGHEST_SUB_PITCH,
  },
  'uk-garage': {
    'swings hard': ({ Drums }) => Drums.context.swing >= 0.58,
    'has hats on the swung steps': ({ Drums }) =>
      hitsOn(Drums, 'closedHat').filter(({ step }) => step % 2 === 1).length >= 6,
  },
  'boom-bap': {
    'has no hat rolls': (row) => !hasRolls(row),
    'has no glossy synths': (row) =>
      pitchedClips(row).every(({ sound }) => !GLOSSY_VOICES.includes(sound.voice)),
    'hits the snare hard': (row) => covers(snares(row, 0.85), BACKBEAT),
  },
  trap: {
    'has its snare on the third beat, not on two and four': (row) =>
      covers(snares(row), [8]) && avoidsBackbeat(row),
    'rolls its hats': hasRolls,
    'has an 808': ({ Bass }) => Bass.sound.voice === 'bass808',
  },
  'lo-fi': {
    'plays richer chords than triads': ({ Melody }) => {
      const firstBar = Melody.notes.filter(({ step }) => step < BAR_STEPS);
      return new Set(firstBar.map(({ pitch }) => pitch % SEMITONES_PER_OCTAVE)).size >= 4;
    },
    'has a dull top': (row) => Object.values(row).every(({ sound }) => sound.brightness < 0.45),
    'has uneven velocities': ({ Drums }) => velocityRange(hitsOn(Drums, 'closedHat')) >= 0.15,
  },
  funk: {
    'holds no long Bass note': ({ Bass }) =>
      Bass.notes.every(({ lengthSteps }) => lengthSteps <= 3),
    'has a kit with dynamics': ({ Drums }) => velocityRange(hitsOn(Drums, 'snare')) >= 0.4,
  },
  synthwave: {
    'has a big, wet snare': ({ Drums: { sound } }) =>
      sound.voice === 'kitGated' && sound.reverb > 0.1,
    'is chorused': ({ Lead, Melody, Pad }) =>
      [Lead, Melody, Pad].every(({ sound }) => sound.chorus >= 0.4),
    'does not shuffle': isStraight,
  },
  reggaeton: {
    'plays the dembow, not a backbeat': (row) =>
      covers(snares(row), [3, 6, 11, 14]) && avoidsBackbeat(row),
  },
  ambient: {
    'has no backbeat': ({ Drums }) => hitsOn(Drums, 'snare', 'clap').length === 0,
    'has no kick to pump against': (row) => !hasFourOnTheFloor(row),
    'holds its Pad across the loop point': ({ Pad }) =>
      looped(Pad).some((note) => isSounding(note, Pad.context.bars * BAR_STEPS)),
  },
};
