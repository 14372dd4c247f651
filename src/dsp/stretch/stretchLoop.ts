import type { Work } from '@/src/work/work';

import { loopSlice } from '../loopSlice';
import { createSilence, type StereoAudio } from '../stereoAudio';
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
    output.left.set(source.left.subarray(readFrame, sourceFrame), writeFrame);
    output.right.set(source.right.subarray(readFrame, sourceFrame), writeFrame);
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
  const anchors = chooseAnchors(rhythm, yield* findAttacks(loop, outline), loopFrames, frames);
  yield;

  // One pass runs from the first anchor round to the same again, so the seam is no special place.
  const [firstAnchor] = anchors;
  const passEndFrame = firstAnchor + loopFrames;
  const source = loopSlice(loop, 0, passEndFrame);
  const pass = createSilence(frames);
  const dubber = createDubber(source, firstAnchor, pass);
  const stretched = (sourceFrames: number): number =>
    Math.round((sourceFrames * frames) / loopFrames);

  for (const [index, anchor] of anchors.entries()) {
    const next = anchors[index + 1] ?? passEndFrame;
    const outputFrames = stretched(next - firstAnchor) - stretched(anchor - firstAnchor);
    const segment = segmentAfter(anchor, next - anchor, outputFrames);
    for (const splice of planSplices(source, outline, segment)) {
      yield;
      dubber.splice(splice);
    }
  }
  dubber.playUntil(passEndFrame);
  yield;

  const leadInFrames = stretched(firstAnchor);
  return leadInFrames === 0 ? pass : loopSlice(pass, -leadInFrames, frames - leadInFrames);
}
