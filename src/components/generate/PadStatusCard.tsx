import type { ReactNode } from 'react';

import { deleteClip } from '@/src/actions/deleteClip';
import { regenerateClip } from '@/src/actions/regenerateClip';
import { tapPad } from '@/src/actions/tapPad';
import { Button } from '@/src/components/Button';
import { useSession } from '@/src/hooks/useSession';
import { isLoaded } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';

import { JobStatusRow } from './JobStatusRow';
import { LoadedClipCard } from './LoadedClipCard';
import { useArrangementQuestion } from './useArrangementQuestion';

/** What is on the pad now, with what can be done about it. */
export function PadStatusCard({ clip, onEdit }: { clip: Clip; onEdit(): void }): ReactNode {
  const session = useSession();
  const [ask, question] = useArrangementQuestion();
  const about = { clips: [clip], subject: clip.name };

  const cancel = (): void => session.generation.cancel(clip.id);
  const regenerate = (): void =>
    ask({ ...about, verb: 'Regenerate', run: () => regenerateClip(session, clip.id) });
  const clear = (): void =>
    ask({ ...about, verb: 'Delete', run: () => deleteClip(session, clip.id) });

  const jobButtons =
    clip.state === 'failed' ? (
      <>
        <Button label="Clear pad" kind="plain" onPress={clear} />
        <Button label="Retry" kind="plain" onPress={() => tapPad(session, clip)} />
      </>
    ) : (
      <Button label="Cancel" kind="plain" onPress={cancel} />
    );

  return (
    <>
      {isLoaded(clip) ? (
        <LoadedClipCard clip={clip} onEdit={onEdit} onRegenerate={regenerate} onCancel={cancel} />
      ) : (
        <JobStatusRow state={clip.state} error={clip.error}>
          {jobButtons}
        </JobStatusRow>
      )}
      {question}
    </>
  );
}
