import type { ComponentProps } from 'react';

import { useAnnouncement } from '../hooks/useAnnouncement';
import { Text } from './Text';

interface Props extends Pick<ComponentProps<typeof Text>, 'variant' | 'align'> {
  message: string | null | undefined;
}

/** An input's error, which the screen reader announces. Renders nothing without `message`. */
export function ErrorText({ message, variant = 'caption', align }: Props) {
  useAnnouncement(message);
  return message ? (
    <Text role="alert" variant={variant} color="negative" align={align}>
      {message}
    </Text>
  ) : null;
}
