/** `eventIndex` is the entry's index in the command, so Undo can name an event before it syncs. */
export function getEventId(mutationId: string, eventIndex: number): string {
  return `${mutationId}-${eventIndex}`;
}
