import type { ReactNode } from 'react';

import { GridScreen } from '@/src/components/grid/GridScreen';

export default function GridRoute(): ReactNode {
  return <GridScreen />;
}
