import type { ReactNode } from 'react';

import { KeyAndTempoSheet } from '@/src/components/keyAndTempo/KeyAndTempoSheet';
import { SessionGate } from '@/src/components/SessionGate';

export default function KeyAndTempoRoute(): ReactNode {
  return (
    <SessionGate>
      <KeyAndTempoSheet />
    </SessionGate>
  );
}
