import { flags, graded, type Feature } from './feature';
import { ECHO_LAGS_BARS } from './form';
import { LANES } from './frame';
import type { Moment } from './setting';

/** An edge that parts none at all from any. */
const ANY = 0.001;

const DENSITY_EDGES = [ANY, 0.02, 0.045, 0.08, 0.14, 0.2, 0.27, 0.35, 0.44, 0.55, 0.7, 0.9];
const SHARE_EDGES = [ANY, 0.12, 0.24, 0.36, 0.48, 0.6, 0.8];
const FULLNESS_EDGES = [ANY, 0.5, 0.85, 1.15, 1.6];
const RHYTHM_LIKENESS_EDGES = [0.3, 0.55, 0.75, 1];
const NOTE_LIKENESS_EDGES = [0.25, 0.6, 1];

const AMOUNT_EDGES = {
  offbeats: SHARE_EDGES,
  sixteenths: SHARE_EDGES,
  sustain: [0.15, 0.3, 0.45, 0.6, 0.75, 0.88, 0.99],
  register: [11, 12, 13, 14, 15, 16, 17, 18, 20],
  range: [1, 3, 4, 5, 6, 7, 8, 10, 13],
  leap: [0.3, 0.7, 1.1, 1.5, 2, 2.7, 4],
  loudness: [5, 7, 9, 10, 11, 12, 13, 14],
  dynamics: [0.2, 0.7, 1.2, 2, 3, 4],
  looseness: [0.1, 0.6, 1.2, 1.8],
  ornaments: [ANY, 0.1, 0.25],
};
const AMOUNTS = Object.keys(AMOUNT_EDGES) as (keyof typeof AMOUNT_EDGES)[];

/** The controls are told in coarse grades, so that they describe a part and do not dictate it. */
export const CONTROL_FEATURES: Feature<Moment>[] = [
  ...LANES.map((lane) =>
    graded<Moment>(
      `control.density${lane}`,
      DENSITY_EDGES,
      ({ setting }) => setting.controls?.density[lane],
    ),
  ),
  ...AMOUNTS.map((amount) =>
    graded<Moment>(
      `control.${amount}`,
      AMOUNT_EDGES[amount],
      ({ setting }) => setting.controls?.[amount],
    ),
  ),
  flags(
    'control.ending',
    2,
    ({ setting: { controls } }) => controls && [controls.endsOnChord, controls.endsAtRest],
  ),
  graded(
    'control.fullness',
    FULLNESS_EDGES,
    ({ setting, bar }) => setting.controls?.form[bar].fullness,
  ),
  ...ECHO_LAGS_BARS.flatMap((lag, index) => [
    graded<Moment>(
      `control.rhythmEcho${lag}`,
      RHYTHM_LIKENESS_EDGES,
      ({ setting, bar }) => setting.controls?.form[bar].echoes[index]?.rhythm,
    ),
    graded<Moment>(
      `control.noteEcho${lag}`,
      NOTE_LIKENESS_EDGES,
      ({ setting, bar }) => setting.controls?.form[bar].echoes[index]?.notes,
    ),
  ]),
];
