import type { ReactNode } from 'react';

import { GUTTER, RADIUS, TOUCH_TARGET } from '@/src/theme/sizes';
import { themedStyles } from '@/src/theme/themedStyles';

import { NoticeBanner } from './NoticeBanner';
import { useProblems } from './useProblems';

interface DockedProblemProps {
  /** A `strip` runs edge to edge, a `panel` keeps to the gutters, and a `capsule` fits a top bar. */
  shape?: 'strip' | 'panel' | 'capsule';
}

/**
 * A problem stays until it is dismissed, so it takes room of its own and covers nothing. One cause,
 * such as a full disk, makes several at once, and they are read one at a time, newest first.
 */
export function DockedProblem({ shape = 'strip' }: DockedProblemProps): ReactNode {
  const styles = useStyles();
  const problems = useProblems();
  const newest = problems.at(-1);
  if (!newest) return null;
  return (
    <NoticeBanner
      key={newest.message}
      notice={newest}
      outOf={problems.length}
      snug={shape === 'capsule'}
      style={[styles.problem, styles[shape]]}
    />
  );
}

const useStyles = themedStyles((palette) => ({
  problem: { alignSelf: 'stretch', backgroundColor: palette.dangerTint },
  strip: { marginBottom: 4 },
  panel: { marginHorizontal: GUTTER, marginVertical: 6, borderRadius: RADIUS.panel },
  capsule: { flex: 1, borderRadius: TOUCH_TARGET / 2 },
}));
