const MAX_NAME_COUNT = 5;

/** Returns "A, B and C", or "A, B, C, D, E and 2 more". */
export function formatNameList(names: readonly string[]): string {
  const omittedCount = names.length - MAX_NAME_COUNT;
  const parts =
    omittedCount > 0 ? [...names.slice(0, MAX_NAME_COUNT), `${omittedCount} more`] : names;
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}
