import { mkdirSync, writeFileSync } from 'node:fs';
import { join, resolve } from 'node:path';

import { STYLE_LABELS } from '@/src/composer/styleNames';
import { keyName } from '@/src/music/key';

import { readRenderOptions, USAGE } from './render/renderOptions';
import { renderRow } from './render/renderRow';
import { runScript } from './runScript';

const FILE_NAME_WIDTH = 12;

function makeFolder(typed: string): string {
  // npm runs scripts in the project's root, and tells them where the command was typed.
  const folder = resolve(process.env.INIT_CWD ?? '.', typed);
  try {
    mkdirSync(folder, { recursive: true });
    return folder;
  } catch (error) {
    throw new Error(`--out: That folder cannot be made. ${(error as Error).message}`);
  }
}

runScript(async (args) => {
  if (args.includes('--help') || args.includes('-h')) return console.log(USAGE);

  const options = readRenderOptions(args);
  const { style, key, bpm, meter, seed, engine } = options;
  const folder = makeFolder(options.out);
  console.log(
    `${STYLE_LABELS[style]} in ${keyName(key)}, ${bpm} BPM, ${meter}, seed ${seed}, ${engine} engine`,
  );
  for (const { fileName, description, wav } of await renderRow(options)) {
    writeFileSync(join(folder, fileName), wav);
    console.log(`  ${fileName.padEnd(FILE_NAME_WIDTH)}${description}`);
  }
  console.log(`Written to ${folder}`);
});
