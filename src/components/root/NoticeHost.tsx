import {
  createContext,
  use,
  useEffect,
  useId,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { useStore } from 'zustand';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';
import { useCore } from '@/src/hooks/useCore';
import type { Notice } from '@/src/notices/notices';

import { FloatingNotices, type FloatingNoticesProps } from './FloatingNotices';

const READING_MS = 5000;
const DECIDING_MS = 10_000;

/** The open sheets and dialogs, with the front one last. */
type Layers = [ids: string[], setIds: Dispatch<SetStateAction<string[]>>];

const LayersContext = createContext<Layers>([[], () => undefined]);

/** News goes by itself. A problem stays until it is dismissed, so that it cannot be missed. */
function NoticeLifetime({ notice }: { notice: Notice }): null {
  const { notices } = useCore();
  useAnnouncement(notice.message);

  useEffect(() => {
    if (notice.tone === 'problem') return;
    const shownForMs = notice.action ? DECIDING_MS : READING_MS;
    const timer = setTimeout(() => notices.dismiss(notice), shownForMs);
    return () => clearTimeout(timer);
  }, [notice, notices]);

  return null;
}

/**
 * Speaks and times each notice, and floats news while no sheet or dialog is open. Phones put those
 * over the whole app, so the one in front takes the drawing over, with `LayerNotices`.
 */
export function NoticeHost({ children }: { children: ReactNode }): ReactNode {
  const shown = useStore(useCore().notices.store);
  const [layerIds, setLayerIds] = useState<string[]>([]);
  return (
    <LayersContext value={[layerIds, setLayerIds]}>
      {children}
      {layerIds.length === 0 && <FloatingNotices />}
      {shown.map((notice) => (
        <NoticeLifetime key={notice.message} notice={notice} />
      ))}
    </LayersContext>
  );
}

export function LayerNotices(props: FloatingNoticesProps): ReactNode {
  const id = useId();
  const [layerIds, setLayerIds] = use(LayersContext);

  useEffect(() => {
    setLayerIds((ids) => [...ids, id]);
    return () => setLayerIds((ids) => ids.filter((other) => other !== id));
  }, [id, setLayerIds]);

  return layerIds.at(-1) === id && <FloatingNotices {...props} />;
}
