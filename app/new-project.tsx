import type { ReactNode } from 'react';

import { NewProjectSheet } from '@/src/components/projects/NewProjectSheet';

export default function NewProjectRoute(): ReactNode {
  return <NewProjectSheet />;
}
