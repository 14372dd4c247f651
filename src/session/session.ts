import type { Exporter } from '@/src/export/exporter';
import type { Generation } from '@/src/generation/generation';
import type { Playback } from '@/src/playback/playback';
import type { ProjectStore } from '@/src/project/projectStore';
import type { SongEditor } from '@/src/project/song/songEditor';
import type { Takes } from '@/src/storage/takes';

/** The open project and everything that works on it. */
export interface Session {
  project: ProjectStore;
  takes: Takes;
  song: SongEditor;
  playback: Playback;
  generation: Generation;
  exporter: Exporter;
}
