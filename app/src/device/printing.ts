import { printAsync } from 'expo-print';
import type { Printing } from './device';

export const printing: Printing = {
  async printHtml(html) {
    try {
      await printAsync({ html });
    } catch (error) {
      // iOS rejects when the print dialog is dismissed. Android resolves as soon as the dialog opens.
      const isDismissed = error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
      if (!isDismissed) throw error;
    }
  },
};
