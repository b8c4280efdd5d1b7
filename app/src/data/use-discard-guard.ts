import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useConfirm } from '@/ui/confirm';
import { useHistoryGuard } from './use-history-guard';
import { useUnloadWarning } from './use-unload-warning';

/** Returns a function that asks whether to discard unsaved text. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () =>
    confirm({
      title: 'Discard your changes?',
      message: 'What you entered has not been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      destructive: true,
    });
}

/** Asks before the screen is left while `isDirty`. */
export function useDiscardGuard(isDirty: boolean): void {
  const navigation = useNavigation();
  const confirmDiscard = useConfirmDiscard();
  useUnloadWarning(isDirty);
  useHistoryGuard(isDirty, confirmDiscard);
  usePreventRemove(isDirty, ({ data }) => {
    void confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}
