import { formatBpm, joinDetails, unbroken } from '@/src/components/format';
import { keyName } from '@/src/music/key';
import { keyOf } from '@/src/project/queries';
import type { Project } from '@/src/project/records';
import type { LibraryEntry } from '@/src/storage/library';

export function entryName({ project }: LibraryEntry): string {
  return project?.name ?? 'Unreadable project';
}

/** The time for today and the date for any other day, in the user's own conventions. */
function formatModified(modified: Date, now: Date): string {
  if (modified.toDateString() === now.toDateString()) {
    return `Today, ${modified.toLocaleTimeString(undefined, { hour: 'numeric', minute: '2-digit' })}`;
  }
  return modified.toLocaleDateString(undefined, {
    day: 'numeric',
    month: 'short',
    year: 'numeric',
  });
}

export function describeProject(project: Project, now = new Date()): string {
  return joinDetails(
    formatBpm(project.bpm),
    keyName(keyOf(project)),
    unbroken(formatModified(new Date(project.updatedAt), now)),
  );
}
