import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { useStore } from 'zustand';

import { useCore } from '@/src/hooks/useCore';

import { NoticeBanner } from './NoticeBanner';

/** One cause, such as a full disk, makes several problems at once. They are read one at a time. */
export function NewestProblem({ style }: { style: StyleProp<ViewStyle> }): ReactNode {
  const problems = useStore(useCore().notices.store).filter(({ tone }) => tone === 'problem');
  const newest = problems.at(-1);
  if (!newest) return null;
  return (
    <NoticeBanner key={newest.message} notice={newest} outOf={problems.length} style={style} />
  );
}
