import type { InventoryEntry } from '@/lib/domain/inventoryEntries';
import type { Compartment, Freezer } from '@/lib/domain/records/freezer';

export interface InventorySection {
  id: string;
  freezer: Freezer;
  /** Null for the freezer's items that are in no compartment. */
  compartment: Compartment | null;
  entries: InventoryEntry[];
}

export type InventoryRow =
  | { type: 'section'; key: string; section: InventorySection; isExpanded: boolean }
  | { type: 'item'; key: string; entry: InventoryEntry; isFirst: boolean; isLast: boolean };

export function getSectionId(freezerId: string, compartmentId: string | null): string {
  return `${freezerId}/${compartmentId ?? ''}`;
}

function createSection(freezer: Freezer, compartment: Compartment | null): InventorySection {
  return {
    id: getSectionId(freezer.id, compartment?.id ?? null),
    freezer,
    compartment,
    entries: [],
  };
}

function createFreezerSections(freezer: Freezer) {
  const compartments = [...freezer.compartments, null];
  return new Map(
    compartments.map((compartment) => [
      compartment?.id ?? null,
      createSection(freezer, compartment),
    ]),
  );
}

/** Keeps the order of `freezers`, of their compartments and of `entries`. Omits empty sections. */
export function groupEntriesBySection(
  entries: readonly InventoryEntry[],
  freezers: readonly Freezer[],
): InventorySection[] {
  const sectionsByFreezerId = new Map(
    freezers.map((freezer) => [freezer.id, createFreezerSections(freezer)]),
  );
  for (const entry of entries) {
    const sections = sectionsByFreezerId.get(entry.item.freezer_id);
    const section = sections?.get(entry.item.compartment_id) ?? sections?.get(null);
    section?.entries.push(entry);
  }
  return [...sectionsByFreezerId.values()]
    .flatMap((sections) => [...sections.values()])
    .filter((section) => section.entries.length > 0);
}

/** Flattens sections into the rows of one virtualized list. */
export function createInventoryRows(
  sections: readonly InventorySection[],
  collapsedSectionIds: readonly string[],
): InventoryRow[] {
  const rows: InventoryRow[] = [];
  for (const section of sections) {
    const isExpanded = !collapsedSectionIds.includes(section.id);
    rows.push({ type: 'section', key: section.id, section, isExpanded });
    if (!isExpanded) continue;

    const lastIndex = section.entries.length - 1;
    section.entries.forEach((entry, index) => {
      const key = entry.item.id;
      rows.push({ type: 'item', key, entry, isFirst: index === 0, isLast: index === lastIndex });
    });
  }
  return rows;
}
