import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { formatBytes } from '@/src/components/format';
import { Icon } from '@/src/components/Icon';
import { Spinner } from '@/src/components/Spinner';
import { Text } from '@/src/components/Text';
import type { ExportPlan } from '@/src/export/exportPlan';
import { usePalette } from '@/src/theme/usePalette';

const MARK_SIZE = 20;

/** The files of an export, each ticked off once `fraction` of the work has passed it. */
export function FileList({ plan, fraction }: { plan: ExportPlan; fraction: number }): ReactNode {
  const palette = usePalette();
  const finishedCount = Math.floor(fraction * plan.files.length);
  return (
    <View>
      {plan.files.map(({ name, stemOf }, index) => (
        <View key={name} accessible aria-busy={index >= finishedCount} style={styles.file}>
          <Icon
            name="waveform"
            color={stemOf ? palette.columns[stemOf.colIndex].fill : palette.accent}
          />
          <Text variant="input" style={styles.name}>
            {name}
          </Text>
          <Text variant="value" tone="secondary">
            {formatBytes(plan.bytesPerFile)}
          </Text>
          <View style={styles.mark}>
            {index < finishedCount && (
              <Icon name="checkCircle" size={MARK_SIZE} color={palette.successText} />
            )}
            {index === finishedCount && <Spinner color={palette.secondaryText} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  file: { minHeight: 38, flexDirection: 'row', alignItems: 'center', gap: 10, padding: 4 },
  name: { flex: 1 },
  mark: { width: MARK_SIZE, alignItems: 'center' },
});
