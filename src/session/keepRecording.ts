import type { Notices } from '@/src/notices/notices';
import {
  SONG_FULL_MESSAGE,
  type RecordedBlock,
  type SongEditor,
} from '@/src/project/song/songEditor';

/** Adds a recorded performance to the song, and says where it went. */
export function keepRecording(song: SongEditor, notices: Notices, blocks: RecordedBlock[]): void {
  const { startBar, endBar, wasCutShort } = song.appendRecording(blocks);
  if (wasCutShort) {
    notices.show({ tone: 'problem', message: `The recording was cut short. ${SONG_FULL_MESSAGE}` });
  } else if (endBar > startBar) {
    notices.show({
      tone: 'info',
      message: `Recorded into the arrangement, from bar ${startBar + 1}.`,
    });
  }
}
