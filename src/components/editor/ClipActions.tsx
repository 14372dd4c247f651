import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { deleteClip } from '@/src/actions/deleteClip';
import { regenerateClip } from '@/src/actions/regenerateClip';
import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { useArrangementQuestion } from '@/src/components/generate/useArrangementQuestion';
import { usePadView } from '@/src/hooks/usePadView';
import { useProject, useSession } from '@/src/hooks/useSession';
import type { Clip } from '@/src/project/records';
import { countBlocksUsing } from '@/src/project/song/blocks';

import { lossWarning } from './wording';

interface ClipActionsProps {
  clip: Clip;
  onDuplicate(): void;
}

export function ClipActions({ clip, onDuplicate }: ClipActionsProps): ReactNode {
  const session = useSession();
  const blockCount = useProject(({ blocks }) => countBlocksUsing(blocks, clip.id));
  const { isRegenerating, sourceBadge } = usePadView(clip);
  const regenerateVerb = sourceBadge === 'upgrade' ? 'Upgrade' : 'Regenerate';
  const [askAboutArrangement, arrangementQuestion] = useArrangementQuestion();
  const [isAskingToDelete, setIsAskingToDelete] = useState(false);

  function regenerate(): void {
    askAboutArrangement({
      clips: [clip],
      subject: clip.name,
      verb: regenerateVerb,
      run: () => void regenerateClip(session, clip.id),
    });
  }

  return (
    <>
      <ButtonRow>
        <Button
          label={regenerateVerb}
          // A spinner would widen it, wrap the row, and put Delete under the finger.
          disabled={isRegenerating}
          style={styles.button}
          onPress={regenerate}
        />
        <Button label="Duplicate" style={styles.button} onPress={onDuplicate} />
        <Button
          label="Delete"
          kind="danger"
          style={styles.button}
          onPress={() => setIsAskingToDelete(true)}
        />
      </ButtonRow>
      {arrangementQuestion}
      {isAskingToDelete && (
        <ConfirmDialog
          title={`Delete “${clip.name}”?`}
          message={lossWarning(blockCount)}
          confirmLabel="Delete"
          destructive
          onConfirm={() => deleteClip(session, clip.id)}
          onClose={() => setIsAskingToDelete(false)}
        />
      )}
    </>
  );
}

/** Narrow enough for all three to share a line on a small phone. */
const styles = StyleSheet.create({ button: { paddingHorizontal: 6 } });
