import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { GenerateSheet } from '@/src/components/generate/GenerateSheet';
import { SessionGate } from '@/src/components/SessionGate';
import { padParameters } from '@/src/project/padParameters';

export default function GenerateRoute(): ReactNode {
  const pad = padParameters.safeParse(useLocalSearchParams()).data;
  if (!pad) return <Redirect href="/" />;
  return (
    <SessionGate>
      <GenerateSheet key={`${pad.row},${pad.col}`} pad={pad} />
    </SessionGate>
  );
}
