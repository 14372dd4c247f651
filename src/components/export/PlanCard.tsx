import type { ReactNode } from 'react';
import { View } from 'react-native';

import { describeBars } from '@/src/components/arrangement/describeBars';
import { Text } from '@/src/components/Text';
import type { ExportPlan } from '@/src/export/exportPlan';
import { RADIUS } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { describePlan } from './describePlan';
import { SongMap } from './SongMap';

export function PlanCard({ plan }: { plan: ExportPlan }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      <SongMap plan={plan} />
      <View style={styles.words}>
        <Text variant="strongLabel">{describePlan(plan)}</Text>
        <Text variant="label" tone="secondary">
          {describeBars(plan.range)}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((palette) => ({
  card: { gap: 10, padding: 12, borderRadius: RADIUS.panel, backgroundColor: palette.emptyPad },
  words: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: 12 },
}));
