/** The props of every FlashList whose rows are about one `ListRow` high. */
export const LIST_PROPS = {
  // FlashList anchors to a visible row by default, which hides rows that appear above it.
  maintainVisibleContentPosition: { disabled: true },
  // The default on phones, set so that the preview draws the same rows.
  drawDistance: 250,
  // One screenful. The default of 2 takes five layout passes to reach the first paint.
  overrideProps: { initialDrawBatchSize: 12 },
};
