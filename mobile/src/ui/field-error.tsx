import type { ReactNode } from 'react';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** Renders nothing without `message`. */
export function FieldError({ message }: { message?: string }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Text role="alert" variant="secondary" color="danger">
      {message}
    </Text>
  );
}
