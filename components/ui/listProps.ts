/** The props of every FlashList whose rows are about one `ListRow` high. */
export const LIST_PROPS = {
  // FlashList anchors to a visible row by default, which hides rows that appear above it.
  maintainVisibleContentPosition: { disabled: true },
  // About four spare rows. The default of 250 nearly doubles the rows that a filter redraws.
  drawDistance: 120,
  // One screenful. The default of 2 takes five layout passes to reach the first paint.
  overrideProps: { initialDrawBatchSize: 12 },
};
