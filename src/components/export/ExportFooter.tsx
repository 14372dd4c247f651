import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/src/components/Button';
import { ButtonRow } from '@/src/components/ButtonRow';
import { wholePercent } from '@/src/components/format';
import { ProblemText } from '@/src/components/ProblemText';
import { ProgressBar } from '@/src/components/ProgressBar';
import { Text } from '@/src/components/Text';
import type { ExportState } from '@/src/export/exporter';
import { findObstacle, type ExportPlan } from '@/src/export/exportPlan';
import type { ExportProgress } from '@/src/export/writeExport';
import { useSession } from '@/src/hooks/useSession';

import { Note } from './Note';
import { useRoomBytes } from './useRoomBytes';

function Running({ fraction, loweredDb }: ExportProgress): ReactNode {
  const { exporter } = useSession();
  return (
    <>
      <View style={styles.status}>
        <Text variant="label" tone="secondary" style={styles.activity}>
          {loweredDb > 0 ? 'Lowering the stems so that none clips…' : 'Exporting…'}
        </Text>
        <Text variant="value">{wholePercent(fraction)}%</Text>
      </View>
      <ProgressBar label="Export progress" fraction={fraction} />
      <Button label="Cancel" onPress={exporter.cancel} style={styles.cancel} />
    </>
  );
}

function Finished({ shareProblem }: { shareProblem?: string }): ReactNode {
  const { exporter } = useSession();
  return (
    <>
      <ProblemText message={shareProblem} />
      <ButtonRow>
        <Button label="New export" onPress={exporter.dismiss} />
        <Button kind="primary" icon="share" label="Share" onPress={exporter.share} />
      </ButtonRow>
    </>
  );
}

function Ready({ state, plan }: { state: ExportState; plan: ExportPlan }): ReactNode {
  const { exporter, playback } = useSession();
  const obstacle = findObstacle(plan, useRoomBytes());

  function start(): void {
    // Stop is behind the sheet, which cannot be closed without losing the export.
    playback.stop();
    void exporter.start(plan.choices);
  }

  return (
    <>
      {state.status === 'cancelled' && <Note message="Export cancelled. No files were kept." />}
      <ProblemText message={state.status === 'failed' ? state.problem : obstacle} />
      <Button
        kind="primary"
        label={plan.choices.mode === 'mix' ? 'Export mixdown' : 'Export stems'}
        disabled={obstacle !== undefined}
        onPress={start}
      />
    </>
  );
}

export function ExportFooter({ state, plan }: { state: ExportState; plan: ExportPlan }): ReactNode {
  if (state.status === 'running')
    return <Running fraction={state.fraction} loweredDb={state.loweredDb} />;
  if (state.status === 'done') return <Finished shareProblem={state.shareProblem} />;
  return <Ready state={state} plan={plan} />;
}

const styles = StyleSheet.create({
  status: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  activity: { flex: 1 },
  cancel: { marginTop: 6 },
});
