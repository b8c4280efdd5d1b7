import type { UpdateContent } from '@forum/core/features/updates/content';
import { renderPrintDocument } from '@forum/core/features/updates/print-document';
import { useAction } from '@/data/use-action';
import { useCurrentMember } from '@/data/use-members';
import { useDevice } from '@/device/device-context';

/** Returns a function that prints one of the member's own updates. */
export function usePrintUpdate(): (month: string, content: UpdateContent) => Promise<boolean> {
  const { printing } = useDevice();
  const { displayName } = useCurrentMember();
  return useAction((month: string, content: UpdateContent) =>
    printing.printHtml(renderPrintDocument(displayName, month, content)),
  ).run;
}
