import { useEffect, useState, type ReactNode } from 'react';

import { HeaderButton } from '@/src/components/HeaderButton';
import { RenameDialog } from '@/src/components/RenameDialog';
import { Sheet } from '@/src/components/Sheet';
import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useGoBack } from '@/src/hooks/useGoBack';
import { usePadView } from '@/src/hooks/usePadView';
import { useProject, useSession } from '@/src/hooks/useSession';
import { changeClip } from '@/src/project/edits';
import { clipById, isLoaded, type LoadedClip } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import { BadgeNotes } from './BadgeNotes';
import { ClipActions } from './ClipActions';
import { ClipControls } from './ClipControls';
import { ClipPlayer } from './ClipPlayer';
import { DuplicateGrid } from './DuplicateGrid';
import { clipSummary } from './wording';

function EditorSheet({ clip }: { clip: LoadedClip }): ReactNode {
  const { project } = useSession();
  const goBack = useGoBack();
  const summary = useProject((document) => clipSummary(clip, document.project));
  const progress = usePadView(clip).isRegenerating ? 'Regenerating…' : undefined;
  useAnnouncement(progress);
  const [task, setTask] = useState<'shaping' | 'renaming' | 'duplicating'>('shaping');
  const resumeShaping = (): void => setTask('shaping');
  const change = (changes: Partial<Clip>): void => project.edit(changeClip(clip.id, changes));

  if (task === 'duplicating') {
    // The key makes it a new sheet, which starts unscrolled and ignores the rest of a double-tap.
    return (
      <Sheet
        key={task}
        title="Duplicate"
        subtitle="Choose a pad for the copy."
        onClose={resumeShaping}
      >
        <DuplicateGrid clip={clip} onDuplicated={goBack} />
      </Sheet>
    );
  }

  return (
    <Sheet
      title={clip.name}
      subtitle={progress ?? summary}
      trailing={<HeaderButton icon="edit" label="Rename" onPress={() => setTask('renaming')} />}
      footer={<ClipActions clip={clip} onDuplicate={() => setTask('duplicating')} />}
    >
      <ClipPlayer clip={clip} />
      <ClipControls clip={clip} onChange={change} />
      <BadgeNotes clip={clip} />
      {task === 'renaming' && (
        <RenameDialog
          title="Rename clip"
          name={clip.name}
          onRename={(name) => change({ name, isNamedByUser: true })}
          onClose={resumeShaping}
        />
      )}
    </Sheet>
  );
}

/** Edits a clip's record, which playback follows. It closes by itself once the clip is gone. */
export function ClipEditor({ clipId }: { clipId: string }): ReactNode {
  const clip = useProject((document) => clipById(document, clipId));
  const goBack = useGoBack();
  const isEditable = isLoaded(clip);

  useEffect(() => {
    if (!isEditable) goBack();
  }, [isEditable, goBack]);

  return isEditable && <EditorSheet clip={clip} />;
}
