import type { Printing } from './device';

/** Prints from a hidden frame, so that the app's own page stays off the paper. No script can run in the frame. */
async function printHtml(html: string): Promise<void> {
  const frame = document.createElement('iframe');
  frame.sandbox.add('allow-same-origin', 'allow-modals');
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0; visibility: hidden';
  frame.srcdoc = html;
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve, { once: true });
    document.body.append(frame);
  });
  const frameWindow = frame.contentWindow;
  if (!frameWindow) throw new Error('The print frame has no contentWindow');
  frameWindow.addEventListener('afterprint', () => setTimeout(() => frame.remove()));
  frameWindow.print();
}

export const printing: Printing = { printHtml };
