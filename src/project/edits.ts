import type { Clip, Column, Project, ProjectDocument, Scene } from './records';

/** A pure change. Records that it leaves alone keep their identity, so their views do not redraw. */
export type ProjectEdit = (document: ProjectDocument) => ProjectDocument;

export function changeProject(changes: Partial<Project>): ProjectEdit {
  return (document) => ({ ...document, project: { ...document.project, ...changes } });
}

export function changeScene(row: number, changes: Partial<Scene>): ProjectEdit {
  return (document) => ({
    ...document,
    scenes: document.scenes.map((scene) =>
      scene.rowIndex === row ? { ...scene, ...changes } : scene,
    ),
  });
}

export function changeColumn(col: number, changes: Partial<Column>): ProjectEdit {
  return (document) => ({
    ...document,
    columns: document.columns.map((column) =>
      column.colIndex === col ? { ...column, ...changes } : column,
    ),
  });
}

export function changeClip(clipId: string, changes: Partial<Clip>): ProjectEdit {
  return (document) => ({
    ...document,
    clips: document.clips.map((clip) => (clip.id === clipId ? { ...clip, ...changes } : clip)),
  });
}

export function addClip(clip: Clip): ProjectEdit {
  return (document) => ({ ...document, clips: [...document.clips, clip] });
}

/** Removes a clip with its job and the arrangement blocks that use it. */
export function removeClip(clipId: string): ProjectEdit {
  return (document) => ({
    ...document,
    clips: document.clips.filter((clip) => clip.id !== clipId),
    generationJobs: document.generationJobs.filter((job) => job.clipId !== clipId),
    blocks: document.blocks.some((block) => block.clipId === clipId)
      ? document.blocks.filter((block) => block.clipId !== clipId)
      : document.blocks,
  });
}
