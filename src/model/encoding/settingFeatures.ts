import { STYLE_IDS } from '@/src/composer/styleNames';
import { CATEGORIES, CLIP_LENGTHS_BARS, isPitched, type Category } from '@/src/music/categories';
import { CHORD_SHAPES, type Chord } from '@/src/music/chords';
import { DEGREES_PER_SCALE, KEY_MODES } from '@/src/music/key';
import { beatStartSteps, METERS, stepsPerBar } from '@/src/music/meter';
import { wrap } from '@/src/music/numbers';
import { EFFECT_VOICES } from '@/src/synth/score';

import { CONTROL_FEATURES } from './controlFeatures';
import { CLAP_LANE, HAT_LANE, KICK_LANE, SNARE_LANE } from './drumFrames';
import { flags, oneOf, readFeatures, type Feature } from './feature';
import { isOnset, LANES, REST, soundingFrame, TOP_LANE, type Frame } from './frame';
import { playsChords } from './pitchedFrames';
import { degreeOfEvent, pitchEventsOf } from './pitchLadder';
import { ORIGINS, type Moment, type Setting } from './setting';

export const MOST_BAR_STEPS = Math.max(...METERS.map(stepsPerBar));
const MOST_BEAT_STEPS = 6;
const MOST_BARS = Math.max(...CLIP_LENGTHS_BARS);

const PLACE_FEATURES: Feature<Moment>[] = [
  oneOf('category', CATEGORIES, ({ setting }) => setting.category),
  oneOf('mode', KEY_MODES, ({ setting }) => setting.mode),
  oneOf('style', STYLE_IDS, ({ setting }) => setting.style),
  oneOf('origin', ORIGINS, ({ setting }) => setting.origin),
  oneOf('effect', EFFECT_VOICES, ({ setting }) => setting.effect),
  oneOf('bars', CLIP_LENGTHS_BARS, ({ setting }) => setting.bars),
  { name: 'bar', size: MOST_BARS, read: ({ bar }) => bar },
  { name: 'barsLeft', size: MOST_BARS, read: ({ setting, bar }) => setting.bars - 1 - bar },
  {
    name: 'stepInBar',
    size: METERS.length * MOST_BAR_STEPS,
    read: ({ setting, stepInBar }) => METERS.indexOf(setting.meter) * MOST_BAR_STEPS + stepInBar,
  },
  { name: 'stepInBeat', size: MOST_BEAT_STEPS, read: ({ stepInBeat }) => stepInBeat },
];

function chordAt({ setting: { chords }, bar }: Moment, barsAhead: number): Chord | undefined {
  return chords[wrap(bar + barsAhead, chords.length)];
}

const CHORD_FEATURES: Feature<Moment>[] = [
  { name: 'chord.root', size: DEGREES_PER_SCALE, read: (moment) => chordAt(moment, 0)?.degree },
  { name: 'chord.nextRoot', size: DEGREES_PER_SCALE, read: (moment) => chordAt(moment, 1)?.degree },
  oneOf('chord.shape', CHORD_SHAPES, (moment) => chordAt(moment, 0)?.shape),
];

function rowFrame({ setting, step }: Moment, category: Category, ahead: number): Frame | undefined {
  const frames = setting.row[category];
  return frames?.[(step + ahead) % frames.length];
}

/** The scale degrees that another part is playing or holding, from its top note down. */
function soundingDegrees({ setting, step }: Moment, category: Category): number[] | undefined {
  const frames = setting.row[category];
  return frames && pitchEventsOf(soundingFrame(frames, step)).map(degreeOfEvent);
}

/** A bit for each degree of the chord that another part is playing. */
function hearChord(category: Category): Feature<Moment> {
  return {
    name: `row.${category}.chord`,
    size: 2 ** DEGREES_PER_SCALE,
    read: (moment) =>
      soundingDegrees(moment, category)?.reduce((bits, degree) => bits | (1 << degree), 0),
  };
}

function hearPitchedPart(category: Category): Feature<Moment>[] {
  return [
    {
      name: `row.${category}.degree`,
      size: DEGREES_PER_SCALE,
      read: (moment) => soundingDegrees(moment, category)?.[0],
    },
    flags(`row.${category}.rhythm`, 3, (moment) => {
      const now = rowFrame(moment, category, 0)?.[TOP_LANE];
      const next = rowFrame(moment, category, 1)?.[TOP_LANE] ?? REST;
      return now === undefined ? undefined : [now !== REST, isOnset(now), isOnset(next)];
    }),
  ];
}

function hearKit(ahead: number): Feature<Moment> {
  return flags(`row.Drums.ahead${ahead}`, 3, (moment) => {
    const frame = rowFrame(moment, 'Drums', ahead);
    if (!frame) return undefined;
    const hasBackbeat = isOnset(frame[SNARE_LANE]) || isOnset(frame[CLAP_LANE]);
    return [isOnset(frame[KICK_LANE]), hasBackbeat, isOnset(frame[HAT_LANE])];
  });
}

const ROW_FEATURES: Feature<Moment>[] = [
  ...CATEGORIES.filter(isPitched).flatMap(hearPitchedPart),
  ...CATEGORIES.filter(playsChords).map(hearChord),
  hearKit(0),
  hearKit(1),
  flags('row.Perc', 1, (moment) => {
    const frame = rowFrame(moment, 'Perc', 0);
    return frame && [LANES.some((lane) => isOnset(frame[lane]))];
  }),
];

/** What the network is told at each step that does not depend on the notes it has chosen. */
export const SETTING_FEATURES = [
  ...PLACE_FEATURES,
  ...CHORD_FEATURES,
  ...ROW_FEATURES,
  ...CONTROL_FEATURES,
];

export function readSetting(setting: Setting, step: number): number[] {
  const barSteps = stepsPerBar(setting.meter);
  const stepInBar = step % barSteps;
  const beat = Math.max(...beatStartSteps(setting.meter).filter((start) => start <= stepInBar));
  return readFeatures(SETTING_FEATURES, {
    setting,
    step,
    bar: Math.floor(step / barSteps),
    stepInBar,
    stepInBeat: stepInBar - beat,
  });
}
