import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, joinDetails, wholePercent } from '../format';
import { ListRow } from '../ListRow';
import { ProblemText } from '../ProblemText';
import { ProgressBar } from '../ProgressBar';
import { Text } from '../Text';

import { isUnfinished, STAGE_LABELS, useDownload } from './useDownload';

/** Where the model's download stands, as a row of a grouped list. */
export function DownloadStatusRow(): ReactNode {
  const { bundle, stage, fraction, problem } = useDownload();
  const bytes = `${formatBytes(bundle.downloadedBytes)} of ${formatBytes(bundle.sizeBytes)}`;

  const progress = isUnfinished(stage) && (
    <>
      <ProgressBar label="Model download" fraction={fraction} />
      <View style={styles.figures}>
        <Text variant="value" tone="secondary">
          {joinDetails(bytes, `${wholePercent(fraction)}%`)}
        </Text>
        <Text variant="value" tone="secondary">
          Source: {bundle.source}
        </Text>
      </View>
    </>
  );
  return (
    <ListRow icon={stage === 'ready' ? 'checkCircle' : 'model'} title={STAGE_LABELS[stage]}>
      {(progress || problem !== null) && (
        <>
          {progress}
          <ProblemText message={problem ?? undefined} />
        </>
      )}
    </ListRow>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: 8 },
});
