import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';

import { explain } from '@/src/notices/explain';

import { DeadEnd } from './DeadEnd';

export function ScreenError({ error, retry }: ErrorBoundaryProps): ReactNode {
  return (
    <DeadEnd
      title="This screen stopped working"
      message={`Your projects are not affected. ${explain(error)}`}
      onRetry={retry}
    />
  );
}
