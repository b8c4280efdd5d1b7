import X from 'lucide-react-native/icons/x';
import { createContext, useCallback, useEffect, useId, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStore, useStore, type StoreApi } from 'zustand';
import { IconButton } from './icon-button';
import { Row, Stack } from './layout';
import { Text, TextSlot } from './text';
import { getToastPosition } from './toast-position';
import { sizes, spacing } from './tokens';
import { useRequiredContext } from './use-required-context';

interface Toast {
  title: string;
  message?: string;
  tone?: 'primary' | 'negative';
}

interface ToastState {
  toast: Toast | null;
  /** The mounted overlay outlets, oldest first. The last one is topmost and shows the toast. */
  outletIds: readonly string[];
}

const CONFIRMATION_DURATION_MS = 3500;
const MESSAGE_DURATION_MS = 8000;

const ToastContext = createContext<StoreApi<ToastState> | null>(null);

function useToastStore(): StoreApi<ToastState> {
  return useRequiredContext(ToastContext, 'ToastProvider');
}

function ToastView({ outletId }: { outletId?: string }): ReactElement {
  const store = useToastStore();
  const insets = useSafeAreaInsets();
  const toast = useStore(store, (state) => (state.outletIds.at(-1) === outletId ? state.toast : null));
  return (
    <View role="status" style={[styles.area, toast && getToastPosition(insets, outletId !== undefined)]}>
      {toast && (
        <Row
          radius="group"
          background={toast.tone ?? 'primary'}
          style={[styles.toast, !toast.message && styles.passive]}
        >
          <Stack paddingX="lg" paddingY="md" style={styles.text}>
            <Text weight="semibold" tone="onPrimary">
              {toast.title}
            </Text>
            <TextSlot variant="small" tone="onPrimary">
              {toast.message}
            </TextSlot>
          </Stack>
          {Boolean(toast.message) && (
            <IconButton
              label="Hide message"
              icon={X}
              tone="onPrimary"
              onPress={() => store.setState({ toast: null })}
            />
          )}
        </Row>
      )}
    </View>
  );
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const [store] = useState(() => createStore<ToastState>(() => ({ toast: null, outletIds: [] })));
  const toast = useStore(store, (state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(`${toast.title}. ${toast.message ?? ''}`);
    const timeout = setTimeout(
      () => store.setState({ toast: null }),
      toast.message ? MESSAGE_DURATION_MS : CONFIRMATION_DURATION_MS,
    );
    return () => clearTimeout(timeout);
  }, [store, toast]);

  return (
    <ToastContext value={store}>
      {children}
      <ToastView />
    </ToastContext>
  );
}

/** Shows toasts inside an overlay, which would otherwise cover them. */
export function ToastOutlet(): ReactElement {
  const store = useToastStore();
  const outletId = useId();
  useEffect(() => {
    store.setState(({ outletIds }) => ({ outletIds: [...outletIds, outletId] }));
    return () => store.setState(({ outletIds }) => ({ outletIds: outletIds.filter((id) => id !== outletId) }));
  }, [store, outletId]);
  return <ToastView outletId={outletId} />;
}

/** Returns a function that shows a brief message. A string is the toast's title. */
export function useToast(): (toast: Toast | string) => void {
  const store = useToastStore();
  return useCallback(
    (toast) => store.setState({ toast: typeof toast === 'string' ? { title: toast } : toast }),
    [store],
  );
}

const styles = StyleSheet.create({
  area: {
    position: 'absolute',
    left: spacing.xl,
    right: spacing.xl,
    flexDirection: 'row',
    justifyContent: 'center',
    pointerEvents: 'box-none',
  },
  toast: { flexShrink: 1, maxWidth: sizes.dialog },
  passive: { pointerEvents: 'none' },
  text: { flexShrink: 1 },
});
