import { printAsync } from 'expo-print';
import { printing } from './printing';

jest.mock('expo-print', () => ({ printAsync: jest.fn() }));

function createCodedError(code) {
  return Object.assign(new Error(code), { code });
}

test('printHtml passes the document to the print dialog', async () => {
  await printing.printHtml('<p>Peak</p>');

  expect(printAsync).toHaveBeenLastCalledWith({ html: '<p>Peak</p>' });
});

test('dismissing the print dialog is not an error', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINT_INCOMPLETE'));

  await expect(printing.printHtml('<p>Peak</p>')).resolves.toBeUndefined();
});

test('printHtml rejects when the print job fails', async () => {
  printAsync.mockRejectedValueOnce(createCodedError('ERR_PRINTING_JOB_FAILED'));

  await expect(printing.printHtml('<p>Peak</p>')).rejects.toThrow('ERR_PRINTING_JOB_FAILED');
});
