import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SceneSheet } from '@/src/components/scene/SceneSheet';
import { SessionGate } from '@/src/components/SessionGate';
import { rowParameters } from '@/src/project/padParameters';

export default function SceneRoute(): ReactNode {
  const row = rowParameters.safeParse(useLocalSearchParams()).data?.row;
  if (row === undefined) return <Redirect href="/" />;
  return (
    <SessionGate>
      <SceneSheet key={row} row={row} />
    </SessionGate>
  );
}
