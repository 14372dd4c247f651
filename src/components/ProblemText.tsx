import type { ReactNode } from 'react';

import { useAnnouncement } from '@/src/hooks/useAnnouncement';

import { Text } from './Text';

/** Says what went wrong, beside where it did. With no message it takes no room. */
export function ProblemText({ message }: { message: string | undefined }): ReactNode {
  useAnnouncement(message);
  if (message === undefined) return null;
  return (
    <Text accessibilityRole="alert" variant="caption" tone="danger">
      {message}
    </Text>
  );
}
