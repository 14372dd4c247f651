import { parseArgs } from 'node:util';

import { Note } from 'tonal';
import { z } from 'zod';

import { readPrompt } from '@/src/composer/prompt/readPrompt';
import { STYLE_IDS, type StyleId } from '@/src/composer/styleNames';
import { KEY_ROOTS, type Key } from '@/src/music/key';
import { METERS } from '@/src/music/meter';
import { drawSeed } from '@/src/project/identifiers';
import { bpmInput, promptInput, seedInput } from '@/src/project/inputs';

const FLAGS = {
  style: { type: 'string', default: 'house' },
  key: { type: 'string', default: 'A minor' },
  bpm: { type: 'string', default: '120' },
  meter: { type: 'string', default: '4/4' },
  seed: { type: 'string', default: '1' },
  prompt: { type: 'string', default: '' },
  engine: { type: 'string', default: 'preview' },
  out: { type: 'string', default: 'out/render' },
} as const;

export const USAGE = [
  'Fills a row and writes Drums.wav to Perc.wav, and their mix as Row.wav.',
  '',
  'npm run render -- [options], which default to:',
  ...Object.entries(FLAGS).map(([name, flag]) => `  --${name} "${flag.default}"`),
].join('\n');

const KEY_PATTERN = /^([a-g][#b]?)(major|maj|minor|min|m)?$/i;

function withoutSpaces(text: string): string {
  return text.replace(/[\s_-]/g, '');
}

/** Takes "A minor", "Am", "f# maj", "E♭" and "B flat minor". A capital M alone means major. */
function readKey(text: string): Key | undefined {
  const spelled = withoutSpaces(text)
    .replace(/♯|sharp/i, '#')
    .replace(/♭|flat/i, 'b');
  const [, tonic, quality = 'major'] = KEY_PATTERN.exec(spelled) ?? [];
  if (tonic === undefined) return undefined;
  return {
    root: KEY_ROOTS[Note.get(tonic.toLowerCase()).chroma],
    mode: quality === 'm' || /^min/i.test(quality) ? 'minor' : 'major',
  };
}

/** Takes a style's id or any name that a prompt knows it by: "UK Garage", "Drum & bass", "dnb". */
function readStyle(text: string): StyleId | undefined {
  const id = STYLE_IDS.find((style) => withoutSpaces(style) === withoutSpaces(text).toLowerCase());
  return id ?? readPrompt(text, 'Drums').controls.style;
}

function readWith<Value>(
  read: (text: string) => Value | undefined,
  advice: string,
): z.ZodType<Value> {
  return z
    .string()
    .transform(read)
    .pipe(z.custom<Awaited<Value>>((value) => value !== undefined, advice));
}

function oneOf<Choice extends string>(choices: readonly Choice[]): z.ZodType<Choice> {
  return readWith(
    (text) => choices.find((choice) => choice === withoutSpaces(text).toLowerCase()),
    `Choose from: ${choices.join(', ')}.`,
  );
}

const optionsSchema = z.object({
  style: readWith(readStyle, `Choose from: ${STYLE_IDS.join(', ')}.`),
  key: readWith(readKey, 'Give a key such as "A minor", "F# major" or "Ebm".'),
  bpm: bpmInput,
  meter: oneOf(METERS),
  seed: seedInput.transform((seed) => seed ?? drawSeed()),
  prompt: promptInput,
  engine: oneOf(['preview', 'model']),
  out: z.string().trim().min(1, 'Name a folder.'),
});

export type RenderOptions = z.output<typeof optionsSchema>;

/** Loose words join the flag before them, so `--key A minor` works without quotes. */
function readFlags(args: string[]): Record<string, string> {
  const { tokens } = parseArgs({ args, options: FLAGS, strict: false, tokens: true });
  const typed: Record<string, string> = { ...parseArgs({ args: [], options: FLAGS }).values };
  let lastFlag: string | undefined;
  for (const token of tokens) {
    if (token.kind === 'option') {
      if (!Object.hasOwn(FLAGS, token.name))
        throw new Error(`There is no ${token.rawName}.\n\n${USAGE}`);
      if (token.value === undefined || token.value.startsWith('--')) {
        throw new Error(`${token.rawName} needs a value.`);
      }
      lastFlag = token.name;
      typed[lastFlag] = token.value;
    } else if (token.kind === 'positional') {
      if (!lastFlag) throw new Error(`"${token.value}" follows no option.\n\n${USAGE}`);
      typed[lastFlag] += ` ${token.value}`;
    }
  }
  return typed;
}

/** Throws an error that names each wrong flag and says what it takes. */
export function readRenderOptions(args: string[]): RenderOptions {
  const { data, error } = optionsSchema.safeParse(readFlags(args));
  if (!error) return data;
  throw new Error(
    error.issues.map(({ path, message }) => `--${path.join()}: ${message}`).join('\n'),
  );
}
