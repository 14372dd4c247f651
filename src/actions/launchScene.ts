import type { Session } from '@/src/session/session';

export function launchScene({ generation, playback }: Session, row: number): void {
  generation.noteUse({ row });
  playback.launchScene(row);
}
