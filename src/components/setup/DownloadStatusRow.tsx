import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes, joinDetails, wholePercent } from '@/src/components/format';
import { ListRow } from '@/src/components/ListRow';
import { ProblemText } from '@/src/components/ProblemText';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';

import { isUnfinished, STAGE_ICONS, STAGE_LABELS, useDownload } from './useDownload';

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
    <ListRow
      icon={STAGE_ICONS[stage]}
      tone={stage === 'failed' ? 'danger' : 'primary'}
      title={STAGE_LABELS[stage]}
    >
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
