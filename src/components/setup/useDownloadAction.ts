import type { IconName } from '@/src/components/icons';
import { useCore } from '@/src/hooks/useCore';

import { useDownload } from './useDownload';

interface DownloadAction {
  label: string;
  icon: IconName;
  run(): void;
}

/** The one thing that can be done to the download now, if anything. */
export function useDownloadAction(): DownloadAction | null {
  const { downloader } = useCore();
  const start = (): void => void downloader.start();

  switch (useDownload().stage) {
    case 'absent':
      return { label: 'Download', icon: 'download', run: start };
    case 'paused':
      return { label: 'Resume', icon: 'download', run: () => void downloader.resume() };
    case 'failed':
      return { label: 'Retry', icon: 'retry', run: start };
    case 'downloading':
    case 'waiting':
      return { label: 'Pause', icon: 'pause', run: downloader.pause };
    default:
      return null;
  }
}
