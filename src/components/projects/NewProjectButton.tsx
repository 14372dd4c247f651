import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';

import { HeaderButton } from '@/src/components/HeaderButton';

export function NewProjectButton(): ReactNode {
  const router = useRouter();
  return (
    <HeaderButton icon="add" label="New project" onPress={() => router.navigate('/new-project')} />
  );
}
