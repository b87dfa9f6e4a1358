import type { RecordMetadata } from '@/lib/domain/records/fields';
import type {
  CollectionName,
  HouseholdData,
  RecordChanges,
  RecordTypes,
} from '@/lib/domain/records/householdData';

/** What a reducer writes. The draft adds the metadata. */
export type RecordContent<Name extends CollectionName> = Omit<
  RecordTypes[Name],
  Exclude<keyof RecordMetadata, 'id'>
>;

interface MutationContext {
  mutationId: string;
  editedAt: number;
  userId: string;
}

/** Collects one reducer's writes over read-only data. Reads see the earlier writes. */
export class Draft {
  private readonly writes: { [Name in CollectionName]: Map<string, RecordTypes[Name]> } = {
    freezers: new Map(),
    foodTypes: new Map(),
    items: new Map(),
    mealPlans: new Map(),
    stockRules: new Map(),
    itemEvents: new Map(),
  };

  constructor(
    private readonly data: HouseholdData,
    readonly context: MutationContext,
  ) {}

  findRecord<Name extends CollectionName>(name: Name, id: string): RecordTypes[Name] | undefined {
    const record = this.writes[name].get(id) ?? this.data[name].get(id);
    return record?.is_deleted ? undefined : record;
  }

  listRecords<Name extends CollectionName>(name: Name): RecordTypes[Name][] {
    const writes = this.writes[name];
    const unchangedRecords = [...this.data[name].values()].filter(({ id }) => !writes.has(id));
    return [...unchangedRecords, ...[...writes.values()].filter((record) => !record.is_deleted)];
  }

  countRecords(name: CollectionName): number {
    let recordCount = this.data[name].size;
    for (const record of this.writes[name].values()) {
      if (this.data[name].has(record.id)) recordCount -= 1;
      if (!record.is_deleted) recordCount += 1;
    }
    return recordCount;
  }

  putRecord<Name extends CollectionName>(name: Name, content: RecordContent<Name>): void {
    this.writeRecord(name, content, false);
  }

  deleteRecord<Name extends CollectionName>(name: Name, content: RecordContent<Name>): void {
    this.writeRecord(name, content, true);
  }

  getChanges(): RecordChanges {
    const writtenCollections = Object.entries(this.writes).filter(([, writes]) => writes.size > 0);
    return Object.fromEntries(
      writtenCollections.map(([name, writes]) => [name, [...writes.values()]]),
    );
  }

  private writeRecord<Name extends CollectionName>(
    name: Name,
    content: RecordContent<Name>,
    isDeleted: boolean,
  ): void {
    const previous = this.data[name].get(content.id);
    const metadata: RecordMetadata = {
      id: content.id,
      // The commit assigns the real version.
      version: previous?.version ?? 0,
      is_deleted: isDeleted,
      updated_at: Math.max(this.context.editedAt, previous?.updated_at ?? 0),
      updated_by: this.context.userId,
    };
    this.writes[name].set(content.id, { ...content, ...metadata } as RecordTypes[Name]);
  }
}
