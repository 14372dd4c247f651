import { useState, type ReactNode } from 'react';

import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { formatCount } from '@/src/components/format';
import { useSession } from '@/src/hooks/useSession';
import type { Clip } from '@/src/project/records';
import { countBlocksUsing } from '@/src/project/song/blocks';

interface ClipChange {
  clips: Clip[];
  /** The clip's name, or its row's. */
  subject: string;
  verb: 'Regenerate' | 'Upgrade' | 'Replace' | 'Delete';
  run(): void;
}

/** Makes a change to clips at once, or after a question if arrangement blocks use them. */
export function useArrangementQuestion(): [ask: (change: ClipChange) => void, dialog: ReactNode] {
  const { project } = useSession();
  const [asked, setAsked] = useState<ClipChange & { blockCount: number }>();

  function ask(change: ClipChange): void {
    const { blocks } = project.getState();
    const blockCount = change.clips.reduce(
      (count, { id }) => count + countBlocksUsing(blocks, id),
      0,
    );
    if (blockCount === 0) change.run();
    else setAsked({ ...change, blockCount });
  }

  if (!asked) return [ask, null];
  const isDeleting = asked.verb === 'Delete';
  const fate = isDeleting ? 'be removed' : 'change';
  const dialog = (
    <ConfirmDialog
      title={`${asked.verb} “${asked.subject}”?`}
      message={`${formatCount(asked.blockCount, 'block')} in the arrangement will ${fate} with it.`}
      confirmLabel={asked.verb}
      destructive={isDeleting}
      onConfirm={asked.run}
      onClose={() => setAsked(undefined)}
    />
  );
  return [ask, dialog];
}
