import { bakedFrames } from '@/src/audio/bakeClip';
import { FADE_OUT_FRAMES } from '@/src/audio/edgeFades';
import { SAMPLE_RATE_HZ, type Timing } from '@/src/music/time';
import type { SongVoice } from '@/src/playback/songVoices';
import type { Work } from '@/src/work/work';

const MAX_PIECE_FRAMES = 2 * SAMPLE_RATE_HZ;
/** Bars differ in length by a frame, so odd ends under a tenth of a second are pieces of their own. */
const GRAIN_FRAMES = SAMPLE_RATE_HZ / 10;

export interface FrameSpan {
  startFrame: number;
  endFrame: number;
}

/** A stretch of the song that is mixed and written in one go. */
export interface Piece extends FrameSpan {
  /** Each sounds all through the piece. */
  voices: SongVoice[];
  /** Pieces with the same key mix to the same samples. */
  soundKey: string;
}

function loopFrameAt(voice: SongVoice, frame: number, timing: Timing): number {
  return (voice.offsetFrames + frame - voice.startFrame) % bakedFrames(voice.clip, timing);
}

/** Where a voice next ends, or goes back to the top of its loop. */
function nextTurnFrame(voice: SongVoice, frame: number, timing: Timing): number {
  const framesLeftInLoop = bakedFrames(voice.clip, timing) - loopFrameAt(voice, frame, timing);
  return Math.min(voice.endFrame, frame + framesLeftInLoop);
}

function pieceFrames(framesToTurn: number): number {
  if (framesToTurn < GRAIN_FRAMES) return framesToTurn;
  return Math.min(MAX_PIECE_FRAMES, framesToTurn - (framesToTurn % GRAIN_FRAMES));
}

function soundKeyOf(voices: SongVoice[], span: FrameSpan, timing: Timing): string {
  const parts = voices.map((voice) => {
    const framesBefore = span.startFrame - voice.startFrame;
    const framesAfter = voice.endFrame - span.endFrame;
    return [
      voice.clip.id,
      loopFrameAt(voice, span.startFrame, timing),
      framesBefore < voice.fadeInFrames ? `${framesBefore}/${voice.fadeInFrames}` : '',
      framesAfter < FADE_OUT_FRAMES ? framesAfter : '',
    ].join();
  });
  return [span.endFrame - span.startFrame, ...parts.sort()].join('|');
}

/**
 * Cuts a song wherever a voice starts, ends or goes round again, so that a passage which comes back
 * falls into the same pieces as before.
 */
export function* cutIntoPieces(
  voices: SongVoice[],
  songFrames: number,
  timing: Timing,
): Work<Piece[]> {
  const waiting = [...voices].sort((first, second) => first.startFrame - second.startFrame);
  const pieces: Piece[] = [];
  let sounding: SongVoice[] = [];
  let next = 0;
  for (let startFrame = 0; startFrame < songFrames;) {
    sounding = sounding.filter((voice) => voice.endFrame > startFrame);
    for (; waiting.at(next)?.startFrame === startFrame; next += 1) sounding.push(waiting[next]);
    const turnFrame = Math.min(
      waiting.at(next)?.startFrame ?? songFrames,
      ...sounding.map((voice) => nextTurnFrame(voice, startFrame, timing)),
    );
    const endFrame = startFrame + pieceFrames(turnFrame - startFrame);
    const span = { startFrame, endFrame };
    pieces.push({ ...span, voices: sounding, soundKey: soundKeyOf(sounding, span, timing) });
    startFrame = endFrame;
    yield;
  }
  return pieces;
}
