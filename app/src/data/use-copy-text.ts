import { useDevice } from '@/device/device-context';
import { useToast } from '@/ui/toast';
import { useAction } from './use-action';

/** Returns a function that copies text to the clipboard and confirms it. */
export function useCopyText(): (text: string) => Promise<boolean> {
  const { clipboard } = useDevice();
  const showToast = useToast();
  return useAction(async (text: string) => {
    await clipboard.copyText(text);
    showToast('Copied');
  }).run;
}
