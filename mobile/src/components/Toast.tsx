import { createContext, type ReactNode, useEffect, useId, useMemo, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { useRequiredContext } from '../hooks/useRequiredContext';
import { createStyles, radius, sizes, spacing } from '../theme';
import { Text } from './Text';
import { type Action, TextLink } from './TextLink';

export interface Toast {
  message: string;
  action?: Action;
}

interface ToastControls {
  setToast: (toast: Toast | null) => void;
  registerHost: (hostId: string) => () => void;
}

const VISIBLE_MS = 4000;
const VISIBLE_WITH_ACTION_MS = 8000;

const ControlsContext = createContext<ToastControls | null>(null);
const StateContext = createContext<{ toast: Toast | null; hostId?: string } | null>(null);

/** Holds one toast at a time. The most recently mounted ToastHost draws it. */
export function ToastProvider({ children }: { children: ReactNode }) {
  const [toast, setToast] = useState<Toast | null>(null);
  const [hostIds, setHostIds] = useState<string[]>([]);

  const controls = useMemo<ToastControls>(
    () => ({
      setToast,
      registerHost: (hostId) => {
        setHostIds((ids) => [...ids, hostId]);
        return () => setHostIds((ids) => ids.filter((id) => id !== hostId));
      },
    }),
    [],
  );

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(
      () => setToast(null),
      toast.action ? VISIBLE_WITH_ACTION_MS : VISIBLE_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ControlsContext value={controls}>
      <StateContext value={{ toast, hostId: hostIds.at(-1) }}>{children}</StateContext>
    </ControlsContext>
  );
}

export function useShowToast(): (toast: Toast) => void {
  return useRequiredContext(ControlsContext, 'ToastProvider').setToast;
}

/** The focused Screen and each open sheet mount one, so a toast clears footers and keyboards. */
export function ToastHost({ bottomInset = 0 }: { bottomInset?: number }) {
  const styles = useStyles();
  const ownId = useId();
  const { setToast, registerHost } = useRequiredContext(ControlsContext, 'ToastProvider');
  const { toast, hostId } = useRequiredContext(StateContext, 'ToastProvider');

  useEffect(() => registerHost(ownId), [registerHost, ownId]);

  if (!toast || hostId !== ownId) return null;
  const { message, action } = toast;
  return (
    <View role="alert" testID="toast" style={[styles.toast, { bottom: bottomInset + spacing.md }]}>
      <Text variant="bodySmall" style={styles.message}>
        {message}
      </Text>
      {action && (
        <TextLink
          label={action.label}
          onPress={() => {
            setToast(null);
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.lg,
    minHeight: sizes.button,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radius.lg,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surfaceStrong,
    boxShadow: '0 6px 20px rgba(0, 0, 0, 0.25)',
  },
  message: { flex: 1 },
}));
