/** The wording of the choice that leaving and deleting the account both offer. */
export const ERASE_OPTION_PROPS = {
  label: 'Erase my updates, messages and uploads',
  description:
    'For everyone, and for good, with your deep-dive notes and assistant history. Minutes, expenses and their receipts stay.',
};
