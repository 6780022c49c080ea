import type { ReactNode } from 'react';

import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { Notice } from './Notice';
import { Column } from './Stack';
import { Text } from './Text';
import type { Action } from './TextLink';

interface Props {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isOpen: boolean;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
  isLoading?: boolean;
  isDisabled?: boolean;
  error?: string | null;
  errorAction?: Action;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isOpen,
  onConfirm,
  onClose,
  isDestructive = false,
  isLoading,
  isDisabled,
  error,
  errorAction,
  children,
}: Props) {
  return (
    <BottomSheet title={title} isOpen={isOpen} onClose={onClose}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      {error ? <Notice tone="negative" message={error} action={errorAction} /> : null}
      <Column gap="sm">
        <Button
          label={confirmLabel}
          variant={isDestructive ? 'danger' : 'primary'}
          isLoading={isLoading}
          isDisabled={isDisabled}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" onPress={onClose} />
      </Column>
    </BottomSheet>
  );
}
