import type { Notice } from '@/src/notices/notices';
import type { ProjectEdit } from '@/src/project/edits';
import type { HeldTake } from '@/src/storage/takes';

import type { GenerationNeeds } from './generationNeeds';

/** Notices with an Undo button. Each keeps the old takes on disk for as long as it shows. */
export interface UndoOffers {
  offer(message: string, oldTakes: HeldTake[], undo: ProjectEdit): void;
  dispose(): void;
}

export function createUndoOffers({ project, notices }: GenerationNeeds): UndoOffers {
  const offers = new Map<Notice, HeldTake[]>();
  let isDisposed = false;

  const unsubscribe = notices.store.subscribe((shown) => {
    for (const [notice, oldTakes] of offers) {
      if (shown.includes(notice)) continue;
      offers.delete(notice);
      // The button may dismiss its notice first and run second, and by then must find the takes.
      queueMicrotask(() => oldTakes.forEach((take) => take.release()));
    }
  });

  return {
    offer(message, oldTakes, undo) {
      if (isDisposed) return;
      const run = (): void => {
        project.edit(undo);
        notices.dismiss(notice);
      };
      const notice: Notice = { tone: 'info', message, action: { label: 'Undo', run } };
      offers.set(notice, oldTakes);
      notices.show(notice);
    },
    dispose() {
      // The old takes are swept when the project next opens.
      isDisposed = true;
      unsubscribe();
      [...offers.keys()].forEach(notices.dismiss);
    },
  };
}
