import type { Composition } from '@/src/composer/clipContext';
import { finishClip } from '@/src/composer/plan/finishClip';
import { endOf } from '@/src/composer/rhythm/hits';
import type { Note } from '@/src/music/note';

import { scaleNotes, type Brief } from './brief';
import { completeChords } from './completeChords';
import type { Frame } from './encoding/frame';
import { decodePart } from './encoding/part';
import { playsChords } from './encoding/pitchedFrames';

/** The frames as the clip's notes, played twice over where they fill only half of it. */
function toNotes({ plan, sketch, stepsPerFrame }: Brief, frames: Frame[]): Note[] {
  const notes = scaleNotes(decodePart({ ...sketch, frames }), stepsPerFrame);
  const writtenSteps = frames.length * stepsPerFrame;
  if (writtenSteps === plan.loopSteps) return notes;
  return [...notes, ...notes.map((note) => ({ ...note, step: note.step + writtenSteps }))];
}

/**
 * The network hears nothing past the loop's end, where a reverse swell has to land and a singer's
 * last note rings on.
 */
function leadIntoTop({ plan, closingSteps }: Brief, last: Note): Note {
  if (plan.sound.voice === 'reverseHit')
    return { ...last, step: plan.loopSteps - last.lengthSteps };
  const isCutShort = plan.context.category === 'Vocal' && Math.ceil(endOf(last)) === plan.loopSteps;
  return isCutShort ? { ...last, lengthSteps: Math.max(last.lengthSteps, closingSteps) } : last;
}

/** Turns what the network wrote into a part ready to render. */
export function finishFrames(brief: Brief, written: Frame[]): Composition {
  const { plan, stepsPerFrame } = brief;
  const frames = playsChords(plan.context.category) ? completeChords(brief, written) : written;
  // The network has played the defining hits its own way, but rolls are finer than its frames.
  const rolls = plan.definingHits.filter(({ lengthSteps }) => lengthSteps < plan.stepScale);
  const frameOf = ({ step }: Note): number => Math.floor(step / stepsPerFrame);
  const isUnderRoll = (note: Note): boolean =>
    rolls.some((roll) => roll.pitch === note.pitch && frameOf(roll) === frameOf(note));
  const notes = toNotes(brief, frames)
    .filter((note) => !isUnderRoll(note))
    .map((note, index, all) => (index === all.length - 1 ? leadIntoTop(brief, note) : note));
  return finishClip({ ...plan, definingHits: rolls }, notes);
}
