import type { ReactNode } from 'react';

import { ExportSheet } from '@/src/components/export/ExportSheet';
import { SessionGate } from '@/src/components/SessionGate';

export default function ExportRoute(): ReactNode {
  return (
    <SessionGate>
      <ExportSheet />
    </SessionGate>
  );
}
