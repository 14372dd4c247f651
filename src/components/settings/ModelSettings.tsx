import { useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { formatBytes, joinDetails } from '@/src/components/format';
import { GroupedList } from '@/src/components/GroupedList';
import { ListRow } from '@/src/components/ListRow';
import { DownloadStatusRow } from '@/src/components/setup/DownloadStatusRow';
import { isUnfinished, useDownload } from '@/src/components/setup/useDownload';
import { useDownloadAction } from '@/src/components/setup/useDownloadAction';
import { useCore } from '@/src/hooks/useCore';
import { explain } from '@/src/notices/explain';

export function ModelSettings(): ReactNode {
  const { downloader, engineStatus, notices } = useCore();
  const { bundle, stage } = useDownload();
  const action = useDownloadAction();
  const { source, modelProblem } = useStore(engineStatus);
  const [isAsking, setIsAsking] = useState(false);

  function deleteModel(): void {
    downloader.deleteModel().catch((error: unknown) =>
      notices.show({
        tone: 'problem',
        message: `The model could not be deleted. ${explain(error)}`,
      }),
    );
  }

  const maker = source === 'model' ? 'The model' : 'The built-in preview engine';
  return (
    <>
      <GroupedList heading="Note model" footnote={`${maker} makes your new clips, on this device.`}>
        <DownloadStatusRow />
        {modelProblem !== null && (
          <ListRow icon="warning" tone="danger" title="Not in use" detail={modelProblem} />
        )}
        <ListRow
          icon="info"
          title="Version"
          value={joinDetails(bundle.version, formatBytes(bundle.sizeBytes))}
        />
        {action && (
          <ListRow icon={action.icon} tone="accent" title={action.label} onPress={action.run} />
        )}
        {isUnfinished(stage) && (
          <ListRow icon="close" tone="danger" title="Cancel download" onPress={deleteModel} />
        )}
        {stage === 'ready' && (
          <ListRow
            icon="delete"
            tone="danger"
            title="Delete model"
            onPress={() => setIsAsking(true)}
          />
        )}
      </GroupedList>
      {isAsking && (
        <ConfirmDialog
          title="Delete the model?"
          message="Your clips stay as they are. The preview engine makes new ones until you download it again."
          confirmLabel="Delete"
          destructive
          onConfirm={deleteModel}
          onClose={() => setIsAsking(false)}
        />
      )}
    </>
  );
}
