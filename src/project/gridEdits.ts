import type { RowFeel } from '@/src/composer/clipContext';
import { drawRowFeel } from '@/src/composer/rowFeel';
import type { StyleId } from '@/src/composer/styleNames';
import { isPitched } from '@/src/music/categories';

import { addClip, changeScene, removeClip, type ProjectEdit } from './edits';
import { newId } from './identifiers';
import { isSamePad, type LoadedClip, type Pad } from './queries';
import type { Clip, ProjectDocument } from './records';

/** Several edits as one, so that nobody sees the project between them. */
export function inOrder(...edits: ProjectEdit[]): ProjectEdit {
  return (document) => edits.reduce((edited, edit) => edit(edited), document);
}

/** The chords, swing and kit that this project's rows of the row's style share. */
export function styleFeelOf({ project, scenes }: ProjectDocument, row: number): RowFeel {
  return drawRowFeel(scenes[row].style, project.feelSeed);
}

/** A clip that is generating has already read its row's chords and swing. */
function followsRowFeel(clip: Clip): boolean {
  return !clip.isPregenerated && (clip.state === 'loaded' || clip.state === 'generating');
}

/** Gives a row as much of a feel as keeps it in tune and in time with the clips that it holds. */
function adoptFeel(row: number, feel: Partial<RowFeel>): ProjectEdit {
  return (document) => {
    const scene = document.scenes[row];
    const wanted = { ...scene, ...feel };
    const held = document.clips.filter((clip) => clip.row === row && followsRowFeel(clip));
    return changeScene(row, {
      chords: held.some((clip) => isPitched(clip.category)) ? scene.chords : wanted.chords,
      swing: held.length > 0 ? scene.swing : wanted.swing,
      kit: wanted.kit,
    })(document);
  };
}

function adoptStyleFeel(row: number): ProjectEdit {
  return (document) => adoptFeel(row, styleFeelOf(document, row))(document);
}

export function changeSceneStyle(row: number, style: StyleId): ProjectEdit {
  return inOrder(changeScene(row, { style }), adoptStyleFeel(row));
}

/** Removes the clip on a pad, be it shown or pre-generated. */
export function removeClipAt(pad: Pad): ProjectEdit {
  return (document) => {
    const clip = document.clips.find((other) => isSamePad(other, pad));
    return clip ? removeClip(clip.id)(document) : document;
  };
}

/** A row that kept older chords for this clip's sake goes back to those of its style. */
export function clearPad(pad: Pad): ProjectEdit {
  return inOrder(removeClipAt(pad), adoptStyleFeel(pad.row));
}

/** The copy brings its chords and swing to a row with none to keep, so that later clips fit it. */
export function copyClipTo(clip: LoadedClip, { row, col }: Pad): ProjectEdit {
  return (document) => {
    const { chords, swing } = document.scenes[clip.row];
    return inOrder(
      clearPad({ row, col }),
      adoptFeel(row, isPitched(clip.category) ? { chords, swing } : { swing }),
      addClip({ ...clip, id: newId(), row, col }),
    )(document);
  };
}
