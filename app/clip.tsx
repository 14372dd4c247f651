import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { ClipEditor } from '@/src/components/editor/ClipEditor';
import { SessionGate } from '@/src/components/SessionGate';

export default function ClipRoute(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <SessionGate>
      <ClipEditor clipId={id} />
    </SessionGate>
  );
}
