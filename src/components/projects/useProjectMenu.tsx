import { useState, type ReactNode } from 'react';

import type { LibraryEntry } from '@/src/storage/library';

import { entryName } from './describeProject';
import { ProjectMenu } from './ProjectMenu';

/**
 * The menu of a project in the list. The screen holds it, since turning a small tablet moves the
 * list in or out of the sidebar, and a name being typed must outlast that.
 */
export function useProjectMenu(): [open: (entry: LibraryEntry) => void, menu: ReactNode] {
  const [entry, setEntry] = useState<LibraryEntry | null>(null);
  const menu = entry && (
    <ProjectMenu
      projectId={entry.id}
      name={entryName(entry)}
      isUnreadable={entry.problem !== null}
      onClose={() => setEntry(null)}
    />
  );
  return [setEntry, menu];
}
