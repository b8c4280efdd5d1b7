// The pure parsers, for use without a client. The app imports by file instead, because Metro does not tree-shake.
export { parseAmount } from './features/finance/money/parse-amount';
export { readSplitwise } from './features/finance/splitwise/read-splitwise';
export { findActions } from './features/meetings/minutes/find-actions';
