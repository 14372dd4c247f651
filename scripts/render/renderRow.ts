import { DEFAULT_EXPORT_CHOICES } from '@/src/export/exportPlan';
import { CATEGORIES, DEFAULT_BARS } from '@/src/music/categories';
import { progressionName } from '@/src/music/chordNames';
import { newProject } from '@/src/project/newProject';
import { loadedClips } from '@/src/project/queries';
import { projectFolder } from '@/src/storage/projectFolders';

import { generateOnPad, withNodeSession, type NodeSession } from '../nodeSession';

import type { RenderOptions } from './renderOptions';

export interface RenderedFile {
  fileName: string;
  description: string;
  wav: Uint8Array;
}

/** The row as Export mixes it, with the default ducking and the master's soft clipper. */
async function mixDown({ project, song, exporter, files }: NodeSession): Promise<Uint8Array> {
  song.placeClips(loadedClips(project.getState()), 0);
  await exporter.start({ ...DEFAULT_EXPORT_CHOICES, bitDepth: 16 });
  const outcome = exporter.store.getState();
  if (outcome.status === 'done') return files.readBytes(outcome.paths[0]);
  throw new Error(outcome.status === 'failed' ? outcome.problem : 'The mix was not finished.');
}

/** Fills a new project's first row from left to right. The seed also picks its chords and kit. */
export function renderRow(options: RenderOptions): Promise<RenderedFile[]> {
  const { style, key, bpm, meter, seed, prompt, engine } = options;
  const document = newProject(
    { name: 'Row', bpm, keyRoot: key.root, keyMode: key.mode, meter, defaultStyle: style },
    seed,
  );
  return withNodeSession({ document, source: engine }, async (session) => {
    const rendered: RenderedFile[] = [];
    for (const [col, category] of CATEGORIES.entries()) {
      const choices = { prompt, style, seed, bars: DEFAULT_BARS[category] };
      const { name, audioPath } = await generateOnPad(session, { row: 0, col }, choices);
      const wav = await session.files.readBytes(
        `${projectFolder(document.project.id)}/${audioPath}`,
      );
      rendered.push({ fileName: `${category}.wav`, description: name, wav });
    }
    const description = progressionName(document.scenes[0].chords[key.mode], key);
    return [...rendered, { fileName: 'Row.wav', description, wav: await mixDown(session) }];
  });
}
