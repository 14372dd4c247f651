import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

/** The wanted names, or all that are known when none is wanted. */
export function chooseNames(wanted: string[], known: string[]): string[] {
  const unknown = wanted.find((name) => !known.includes(name));
  if (unknown !== undefined)
    throw new Error(`There is no "${unknown}". Choose from: ${known.join(', ')}.`);
  return wanted.length > 0 ? wanted : known;
}

/** Loads the wanted `<name><suffix>` modules of a folder, by name. */
export function loadNamedFiles<Exports>(
  folder: string,
  suffix: string,
  wanted: string[],
): [string, Exports][] {
  const files = readdirSync(folder).filter((file) => file.endsWith(suffix));
  const names = chooseNames(
    wanted,
    files.map((file) => file.slice(0, -suffix.length)),
  );
  return names.map((name) => [name, createRequire(__filename)(join(folder, name + suffix))]);
}
