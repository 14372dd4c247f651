import {
  CHOICE_COUNT,
  EVENT_COUNT,
  FIELD_STARTS,
  FIRST_PITCH,
  isPitch,
  LANES,
  PITCH_COUNT,
  TOUCH_COUNT,
  VELOCITY_COUNT,
} from '@/src/model/encoding/frame';
import { MEMORY_FEATURES } from '@/src/model/encoding/memoryFeatures';
import { playsChords } from '@/src/model/encoding/pitchedFrames';
import { SETTING_FEATURES } from '@/src/model/encoding/settingFeatures';
import { CATEGORIES, isPitched } from '@/src/music/categories';
import { DEGREES_PER_SCALE } from '@/src/music/key';

/** For each code of one feature, the choice that it points at. */
interface Pointer {
  feature: number;
  choices: number[];
}

/** Features that training hides together, in this share of examples, so that each is optional. */
interface Dropout {
  features: number[];
  share: number;
}

const FEATURES = [...SETTING_FEATURES, ...MEMORY_FEATURES];
const NO_CHOICE = CHOICE_COUNT;

function countTo(count: number): number[] {
  return [...Array(count).keys()];
}

function point(name: string, choiceOf: (value: number) => number): Pointer {
  const feature = FEATURES.findIndex((candidate) => candidate.name === name);
  return { feature, choices: [NO_CHOICE, ...countTo(FEATURES[feature].size).map(choiceOf)] };
}

/**
 * The network scores a choice partly by what points at it. "The note of a bar ago", "a step up" and
 * "the chord's fifth" are then each learnt once, and not again for every pitch.
 */
function listPointers(): Pointer[] {
  const repeats = MEMORY_FEATURES.flatMap(({ name, field }) =>
    field === undefined ? [] : [point(name, (value) => FIELD_STARTS[field] + value)],
  );
  const intervals = countTo(2 * DEGREES_PER_SCALE + 1).map((index) =>
    point('memory.field0.onsetsAgo1', (event) => {
      const next = event + index - DEGREES_PER_SCALE;
      return isPitch(event) && isPitch(next) ? next : NO_CHOICE;
    }),
  );
  const overRoot = countTo(PITCH_COUNT).map((rungs) =>
    point('chord.root', (root) => FIRST_PITCH + ((root + rungs) % PITCH_COUNT)),
  );
  const unisons = CATEGORIES.filter(isPitched).flatMap((category) =>
    countTo(PITCH_COUNT / DEGREES_PER_SCALE).map((octave) =>
      point(
        `row.${category}.degree`,
        (degree) => FIRST_PITCH + octave * DEGREES_PER_SCALE + degree,
      ),
    ),
  );
  const inChord = CATEGORIES.filter(playsChords).flatMap((category) =>
    countTo(PITCH_COUNT).map((rung) =>
      point(`row.${category}.chord`, (bits) =>
        bits & (1 << (rung % DEGREES_PER_SCALE)) ? FIRST_PITCH + rung : NO_CHOICE,
      ),
    ),
  );
  return [...repeats, ...intervals, ...overRoot, ...unisons, ...inChord];
}

function hide(prefix: string, share: number): Dropout {
  const features = FEATURES.flatMap(({ name }, index) => (name.startsWith(prefix) ? [index] : []));
  return { features, share };
}

function listDropouts(): Dropout[] {
  const controls = FEATURES.filter(({ name }) => name.startsWith('control.'));
  return [
    hide('style', 0.15),
    hide('origin', 0.2),
    hide('control.', 0.5),
    ...controls.map(({ name }) => hide(name, 0.1)),
    hide('row.', 0.05),
    ...CATEGORIES.map((category) => hide(`row.${category}`, 0.1)),
  ];
}

/** All that the Python side knows of the encoding. */
export const LAYOUT = {
  featureCodes: FEATURES.map(({ size }) => size + 1),
  lanes: LANES.length,
  events: EVENT_COUNT,
  velocities: VELOCITY_COUNT,
  touches: TOUCH_COUNT,
  pointers: listPointers(),
  dropouts: listDropouts(),
};
