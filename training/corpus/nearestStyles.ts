import type { StyleId } from '@/src/composer/styleNames';
import { KICK_LANE } from '@/src/model/encoding/drumFrames';
import { isOnset, type Frame } from '@/src/model/encoding/frame';
import { STEPS_PER_QUARTER } from '@/src/music/meter';

import { isChordLoop, type CorpusFile } from './sources';

/** By the genre in a Groove MIDI file's name. */
const DRUMMER_STYLES: [RegExp, StyleId[]][] = [
  [/_hiphop/, ['boom-bap', 'lo-fi', 'trap']],
  [/_dance-breakbeat/, ['drum-and-bass', 'uk-garage']],
  [/_dance/, ['house']],
  [/_(funk|neworleans|afrobeat|jazz-funk)/, ['funk', 'drum-and-bass']],
  [/_(soul|jazz|gospel)/, ['lo-fi', 'boom-bap']],
  [/_(latin|afrocuban|reggae)/, ['reggaeton']],
  [/_(rock|pop)/, ['synthwave']],
];

const FAST_BPM = 150;
const SLOW_BPM = 100;

function stylesOfBeat(drums: readonly Frame[], bpm: number): StyleId[] {
  const kicks = drums.map((frame) => isOnset(frame[KICK_LANE]));
  if (kicks.every((isKick, step) => isKick || step % STEPS_PER_QUARTER !== 0)) {
    return ['house', 'techno', 'trance'];
  }
  if (bpm >= FAST_BPM) return ['drum-and-bass', 'trance', 'trap'];
  if (bpm < SLOW_BPM) return ['boom-bap', 'lo-fi', 'trap'];
  const isSyncopated = kicks.some((isKick, step) => isKick && step % 2 === 1);
  return isSyncopated ? ['funk', 'uk-garage', 'reggaeton'] : ['synthwave'];
}

/** The styles of ours that an excerpt is least far from. A rough guess, and none for a song. */
export function nearestStyles(file: CorpusFile, bpm: number, drums?: readonly Frame[]): StyleId[] {
  if (isChordLoop(file)) return ['house', 'trance'];
  if (file.origin === 'song') return [];
  if (file.origin === 'drummer') {
    return DRUMMER_STYLES.find(([genre]) => genre.test(file.name))?.[1] ?? [];
  }
  if (drums) return stylesOfBeat(drums, bpm);
  return bpm < SLOW_BPM ? ['ambient'] : [];
}
