import { useRouter } from 'expo-router';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { EmptyState } from '@/src/components/EmptyState';
import { formatBpm, joinDetails, unbroken } from '@/src/components/format';
import { Sheet } from '@/src/components/Sheet';
import {
  openingChoices,
  planExport,
  type ExportChoices,
  type ExportPlan,
} from '@/src/export/exportPlan';
import { useGoBack } from '@/src/hooks/useGoBack';
import { useSession } from '@/src/hooks/useSession';

import { formatBitDepth, formatSampleRate } from './describePlan';
import { ExportFooter } from './ExportFooter';
import { exportNotes } from './exportNotes';
import { ExportOptions } from './ExportOptions';
import { FileList } from './FileList';
import { Note } from './Note';
import { PlanCard } from './PlanCard';

function NothingToExport({ projectId }: { projectId: string }): ReactNode {
  const router = useRouter();
  const openArrangement = (): void => router.dismissTo(`/project/${projectId}/arrange`);
  return (
    <Sheet title="Export">
      <EmptyState
        icon="arrange"
        title="No song to export yet"
        message="Export saves the arrangement. Drag scenes into it, or press Record and play the grid."
        action={{ label: 'Open the arrangement', run: openArrangement }}
      />
    </Sheet>
  );
}

export function ExportSheet(): ReactNode {
  const { project, exporter, playback } = useSession();
  const goBack = useGoBack();
  const document = useStore(project);
  const state = useStore(exporter.store);
  const [choices, setChoices] = useState(() => openingChoices(document));
  const [planToStop, setPlanToStop] = useState<ExportPlan | null>(null);
  const nextPlan = useMemo(() => planExport(document, choices), [document, choices]);
  // A jam reaches the song only when its recording ends, and it is what the user has come to export.
  useEffect(() => {
    if (playback.store.getState().recording === 'on') playback.setRecording(false);
  }, [playback]);
  // An export does not outlive its sheet, or a share sheet would spring up in the middle of a set.
  useEffect(() => exporter.dismiss, [exporter]);

  if (document.blocks.length === 0) return <NothingToExport projectId={document.project.id} />;

  const hasStarted = state.status === 'running' || state.status === 'done';
  const plan = hasStarted ? state.plan : nextPlan;
  const format = `${formatSampleRate(plan.choices.sampleRateHz)}, ${formatBitDepth(plan.choices.bitDepth)}`;
  const notes = exportNotes(document, plan);
  const note = notes.length > 0 && <Note message={notes.join(' ')} />;

  function choose(changed: ExportChoices): void {
    setChoices(changed);
    exporter.dismiss();
  }

  return (
    <Sheet
      title={state.status === 'done' ? 'Ready to share' : 'Export'}
      subtitle={joinDetails(
        document.project.name,
        formatBpm(document.project.bpm),
        hasStarted && unbroken(format),
      )}
      footer={<ExportFooter state={state} plan={plan} />}
      onClose={state.status === 'running' ? () => setPlanToStop(plan) : goBack}
    >
      <PlanCard plan={plan} />
      {hasStarted ? note : <ExportOptions choices={choices} onChange={choose} note={note} />}
      {state.status === 'done' && state.loweredDb > 0 && (
        <Note message={`All stems were lowered by ${state.loweredDb} dB so that none clips.`} />
      )}
      {hasStarted && (
        <FileList plan={plan} fraction={state.status === 'running' ? state.fraction : 1} />
      )}
      {planToStop === plan && state.status === 'running' && (
        <ConfirmDialog
          title="Stop the export?"
          message="No files will be kept."
          confirmLabel="Stop exporting"
          cancelLabel="Keep going"
          destructive
          onConfirm={goBack}
          onClose={() => setPlanToStop(null)}
        />
      )}
    </Sheet>
  );
}
