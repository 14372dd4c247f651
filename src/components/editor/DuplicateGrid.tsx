import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { duplicateClip } from '@/src/actions/duplicateClip';
import { ConfirmDialog } from '@/src/components/ConfirmDialog';
import { Text } from '@/src/components/Text';
import { useCore } from '@/src/hooks/useCore';
import { useProject, useSession } from '@/src/hooks/useSession';
import { CATEGORIES } from '@/src/music/categories';
import { GRID_ROWS } from '@/src/project/limits';
import { clipAt, isSamePad, type Pad } from '@/src/project/queries';
import type { Clip } from '@/src/project/records';
import { countBlocksUsing } from '@/src/project/song/blocks';
import { usePalette } from '@/src/theme/usePalette';

import { TargetPad } from './TargetPad';
import { lossWarning, padName } from './wording';

interface DuplicateGridProps {
  clip: Clip;
  onDuplicated(): void;
}

function ColumnNames(): ReactNode {
  const { columns } = usePalette();
  return (
    <View aria-hidden style={styles.row}>
      <View style={styles.rowNumber} />
      {CATEGORIES.map((category, col) => (
        <Text
          key={category}
          variant="tiny"
          color={columns[col].text}
          fitted
          adjustsFontSizeToFit
          style={styles.columnName}
        >
          {category}
        </Text>
      ))}
    </View>
  );
}

/** The grid in small, on which to pick the pad for a clip's copy. */
export function DuplicateGrid({ clip, onDuplicated }: DuplicateGridProps): ReactNode {
  const session = useSession();
  const { notices } = useCore();
  const blocks = useProject((document) => document.blocks);
  const [inTheWay, setInTheWay] = useState<Clip | null>(null);

  function duplicateTo({ row, col }: Pad): void {
    duplicateClip(session, clip.id, { row, col });
    notices.show({ tone: 'info', message: `Copied “${clip.name}” to ${padName({ row, col })}.` });
    onDuplicated();
  }

  function pick(pad: Pad): void {
    const occupant = clipAt(session.project.getState(), pad);
    if (occupant) setInTheWay(occupant);
    else duplicateTo(pad);
  }

  return (
    <View style={styles.grid}>
      <ColumnNames />
      {Array.from({ length: GRID_ROWS }, (_, row) => (
        <View key={row} style={styles.row}>
          <Text aria-hidden variant="tiny" tone="secondary" fitted style={styles.rowNumber}>
            {row + 1}
          </Text>
          {CATEGORIES.map((category, col) => (
            <TargetPad
              key={category}
              pad={{ row, col }}
              isOriginal={isSamePad(clip, { row, col })}
              onPick={pick}
            />
          ))}
        </View>
      ))}
      {inTheWay && (
        <ConfirmDialog
          title={`Replace “${inTheWay.name}”?`}
          message={lossWarning(countBlocksUsing(blocks, inTheWay.id))}
          confirmLabel="Replace"
          destructive
          onConfirm={() => duplicateTo(inTheWay)}
          onClose={() => setInTheWay(null)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { gap: 4 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 4 },
  rowNumber: { width: 10 },
  columnName: { flex: 1, fontWeight: '600', textAlign: 'center' },
});
