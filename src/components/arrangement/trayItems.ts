import { STYLE_LABELS } from '@/src/composer/styleNames';
import { CATEGORIES } from '@/src/music/categories';
import type { LoadedClip } from '@/src/project/queries';
import type { Scene } from '@/src/project/records';

export const TRAY_KINDS = ['Scenes', 'Clips'] as const;
export type TrayKind = (typeof TRAY_KINDS)[number];

export interface TrayItem {
  id: string;
  kind: TrayKind;
  name: string;
  detail: string;
  /** For a screen reader. */
  label: string;
  clips: LoadedClip[];
}

/** The scenes that have something in them, or all of their clips, in the grid's order. */
export function trayItems(scenes: Scene[], loaded: LoadedClip[], kind: TrayKind): TrayItem[] {
  return scenes.flatMap((scene): TrayItem[] => {
    const clips = loaded
      .filter((clip) => clip.row === scene.rowIndex)
      .sort((first, second) => first.col - second.col);
    if (kind === 'Clips') {
      return clips.map((clip) => {
        const label = `Add ${clip.name}, ${CATEGORIES[clip.col]} of ${scene.name}`;
        return { id: clip.id, kind, name: clip.name, detail: scene.name, label, clips: [clip] };
      });
    }
    if (clips.length === 0) return [];
    const { id, name, style } = scene;
    return [{ id, kind, name, detail: STYLE_LABELS[style], label: `Add ${name}`, clips }];
  });
}
