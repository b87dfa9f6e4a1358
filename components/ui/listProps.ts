/** FlashList anchors to a visible row by default, which hides rows that appear above it. */
export const NO_SCROLL_ANCHOR = { disabled: true };
