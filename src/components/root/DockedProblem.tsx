import type { ReactNode } from 'react';

import { useIsWide } from '@/src/hooks/useIsWide';
import { themedStyles } from '@/src/theme/themedStyles';

import { NewestProblem } from './NewestProblem';

/** A phone has nowhere for a problem to float without covering a control, so there it takes room. */
export function DockedProblem(): ReactNode {
  const styles = useStyles();
  return !useIsWide() && <NewestProblem style={styles.docked} />;
}

const useStyles = themedStyles((palette) => ({
  docked: { alignSelf: 'stretch', marginBottom: 4, backgroundColor: palette.dangerTint },
}));
