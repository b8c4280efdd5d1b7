/** A phone's screen reader has its own gestures for leaving a list. */
export const SKIPPABLE_LIST_PROPS: object = {};
