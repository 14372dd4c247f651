import type { Work } from '@/src/work/work';

import { copyLoopSlice } from '../loopSlice';
import { createSilence, type StereoAudio } from '../stereoAudio';
import { viewOf } from '../viewOf';
import { chooseAnchors, type Rhythm } from './anchors';
import { findAttacks } from './attacks';
import { measureOutline } from './outline';
import { planSplices } from './planSplices';
import { segmentAfter } from './segment';
import { renderSplice, type Splice } from './splice';

/** Plays a source into an output at its own speed, apart from the splices. */
interface Dubber {
  playUntil(sourceFrame: number): void;
  splice(splice: Splice): void;
}

function createDubber(source: StereoAudio, startFrame: number, output: StereoAudio): Dubber {
  let readFrame = startFrame;
  let writeFrame = 0;

  function playUntil(sourceFrame: number): void {
    output.left.set(viewOf(source.left, readFrame, sourceFrame), writeFrame);
    output.right.set(viewOf(source.right, readFrame, sourceFrame), writeFrame);
    writeFrame += sourceFrame - readFrame;
    readFrame = sourceFrame;
  }

  return {
    playUntil,
    splice(splice) {
      playUntil(splice.fromFrame);
      renderSplice(source, splice, output, writeFrame);
      writeFrame += splice.fadeFrames;
      readFrame = splice.toFrame + splice.fadeFrames;
    },
  };
}

/**
 * Makes a loop last exactly `frames` at its own pitch. Each note's attack is copied whole to its new
 * place, and the time between attacks is made up by repeating or skipping whole cycles.
 */
export function* stretchLoop(loop: StereoAudio, frames: number, rhythm: Rhythm): Work<StereoAudio> {
  const loopFrames = loop.left.length;
  if (frames === loopFrames) return loop;
  const outline = yield* measureOutline(loop);
  const attacks = yield* findAttacks(loop, outline);
  const anchors = yield* chooseAnchors(loop, rhythm, attacks, frames);

  // One pass runs from the first anchor round to the same again, so the seam is no special place.
  const passStartFrame = anchors[0].frame;
  const passEndFrame = passStartFrame + loopFrames;
  const source = passStartFrame === 0 ? loop : yield* copyLoopSlice(loop, 0, passEndFrame);
  const pass = createSilence(frames);
  const dubber = createDubber(source, passStartFrame, pass);
  const stretched = (sourceFrames: number): number =>
    Math.round((sourceFrames * frames) / loopFrames);

  for (const [index, anchor] of anchors.entries()) {
    const nextFrame = anchors[index + 1]?.frame ?? passEndFrame;
    const outputFrames =
      stretched(nextFrame - passStartFrame) - stretched(anchor.frame - passStartFrame);
    const segment = segmentAfter(anchor, nextFrame - anchor.frame, outputFrames);
    for (const splice of planSplices({ audio: source, outline }, segment)) {
      yield;
      dubber.splice(splice);
    }
  }
  dubber.playUntil(passEndFrame);

  const leadInFrames = stretched(passStartFrame);
  if (leadInFrames === 0) return pass;
  return yield* copyLoopSlice(pass, -leadInFrames, frames - leadInFrames);
}
