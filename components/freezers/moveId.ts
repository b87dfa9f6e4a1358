/** Returns the elements' ids with the one at `index` moved one step up (-1) or down (1). */
export function moveId(elements: readonly { id: string }[], index: number, step: 1 | -1): string[] {
  const ids = elements.map(({ id }) => id);
  ids.splice(index + step, 0, ...ids.splice(index, 1));
  return ids;
}
