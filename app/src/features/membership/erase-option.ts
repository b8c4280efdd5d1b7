/** The wording of the choice that leaving and deleting the account both offer. */
export const ERASE_OPTION_PROPS = {
  label: 'Erase my updates, messages and uploads',
  description: 'For everyone, and for good. Minutes, expenses and their receipts stay.',
};
