/** Orders `elements` as `orderedIds` does. One that another device added meanwhile goes last. */
export function sortByIds<Element extends { id: string }>(
  elements: readonly Element[],
  orderedIds: readonly string[],
): Element[] {
  const getRank = ({ id }: Element) =>
    orderedIds.includes(id) ? orderedIds.indexOf(id) : orderedIds.length;
  return [...elements].sort((left, right) => getRank(left) - getRank(right));
}
