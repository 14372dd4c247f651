import { isDrumCategory } from '@/src/model/encoding/drumFrames';
import { EVENT_COUNT, FIRST_PITCH, isOnset, LANES, REST } from '@/src/model/encoding/frame';
import { stepsPerBar } from '@/src/music/meter';
import { bestOf, total } from '@/src/music/statistics';
import type { Example } from '@/training/example';

/** One thing to predict, and what is known beforehand with the most telling clue first. */
interface Question {
  clues: (string | number)[];
  answer: number;
  answerCount: number;
}

/** How often each answer followed some clues, and the same for each further clue. */
interface Counts {
  seen: number;
  answers: Map<number, number>;
  further: Map<string | number, Counts>;
}

const SMOOTHINGS = [1, 2, 4, 8, 16, 32, 64, 128];

/** Rest, hold or onset. */
function kindOf(event: number): number {
  return Math.min(event, FIRST_PITCH);
}

/**
 * Asks whether each lane is struck and then with what, which counts do far better than both at
 * once. The previous event counts generously: a held note is still known by its pitch, a drummer's
 * is the whole kit, and a lane hears the one above it, as the network's do.
 */
function listQuestions({ setting, frames }: Example): Question[] {
  const { origin, category, meter, chords } = setting;
  const barSteps = stepsPerBar(meter);
  const isDrums = isDrumCategory(category);
  const lastOnsets: number[] = LANES.map(() => REST);
  return frames.flatMap((frame, step) => {
    const place = `${meter} ${step % barSteps}`;
    const { degree = -1, shape = '' } = chords[Math.floor(step / barSteps)] ?? {};
    const before = LANES.map((lane) => frames[step - 1]?.[lane] ?? REST);
    return LANES.flatMap((lane) => {
      const table = `${origin} ${category} ${lane}`;
      const above = frame[lane - 1] ?? REST;
      const previous = isDrums ? before.join() : lastOnsets[lane];
      const whether = {
        clues: [`${table} ${kindOf(above)}`, kindOf(before[lane]), place, previous, degree],
        answer: kindOf(frame[lane]),
        answerCount: FIRST_PITCH + 1,
      };
      if (!isOnset(frame[lane])) return [whether];
      const nearest = lane > 0 && !isDrums ? above : lastOnsets[lane];
      const clues = [`${table} which`, nearest, degree, previous, shape, place];
      lastOnsets[lane] = frame[lane];
      return [whether, { clues, answer: frame[lane], answerCount: EVENT_COUNT - FIRST_PITCH }];
    });
  });
}

function createCounts(): Counts {
  return { seen: 0, answers: new Map(), further: new Map() };
}

function count(root: Counts, { clues, answer }: Question): void {
  let counts = root;
  for (const clue of clues) {
    const next = counts.further.get(clue) ?? createCounts();
    counts.further.set(clue, next);
    counts = next;
    counts.seen += 1;
    counts.answers.set(answer, (counts.answers.get(answer) ?? 0) + 1);
  }
}

/** Witten-Bell: the counts for each further clue are blended with the estimate without it. */
function lossOf(root: Counts, { clues, answer, answerCount }: Question, smoothing: number): number {
  let chance = 1 / answerCount;
  let counts: Counts | undefined = root;
  for (const clue of clues) {
    counts = counts.further.get(clue);
    if (!counts) break;
    const doubt = smoothing * counts.answers.size;
    chance = ((counts.answers.get(answer) ?? 0) + doubt * chance) / (counts.seen + doubt);
  }
  return -Math.log(chance);
}

/**
 * Counts what follows each bar position, chord and previous event in `training`, with the smoothing
 * that does best on `validation`. The result gives an example's loss in nats.
 */
export function countBaseline(
  training: readonly Example[],
  validation: readonly Example[],
): (example: Example) => number {
  const root = createCounts();
  for (const example of training) listQuestions(example).forEach((asked) => count(root, asked));
  const totalLoss = (questions: Question[], smoothing: number): number =>
    total(questions.map((question) => lossOf(root, question, smoothing)));
  const checks = validation.flatMap(listQuestions);
  const smoothing = bestOf(SMOOTHINGS, (candidate) => -totalLoss(checks, candidate));
  return (example) => totalLoss(listQuestions(example), smoothing);
}
