import { execFileSync } from 'node:child_process';

/** Things that must be true of a release, and whether each is. */
export type Claims = Record<string, boolean>;

export function runExpo(...args: string[]): void {
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...args], {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}
