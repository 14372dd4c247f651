import { execFileSync } from 'node:child_process';

/** Things that must be true of a release, and whether each is. */
export type Claims = Record<string, boolean>;

export function runExpo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

export function askAutolinking<Answer>(question: string, platform: string): Answer {
  const command = [
    require.resolve('expo/bin/autolinking'),
    question,
    '--json',
    '--platform',
    platform,
  ];
  return JSON.parse(execFileSync(process.execPath, command, { encoding: 'utf8' }));
}
