import type { ReactNode } from 'react';

import { DeadEnd } from '@/src/components/root/DeadEnd';

export default function NotFoundRoute(): ReactNode {
  return <DeadEnd title="Nothing here" message="That link does not lead anywhere in Padbloom." />;
}
