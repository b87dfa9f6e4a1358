import isEqual from 'fast-deep-equal';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { createEmptyHouseholdData } from '@/lib/domain/records/householdData';
import type { Household } from '@/lib/domain/records/household';
import { compareByJoinTime, type UserProfile } from '@/lib/domain/records/userProfile';
import type { Mutation } from '@/lib/mutations/commands';
import type { HouseholdState } from '@/lib/sync/HouseholdClient';
import type { Membership } from '@/lib/sync/Membership';

type DerivedField = keyof Membership;

function applyPendingFields(household: Household, mutations: readonly Mutation[]): Household {
  return mutations.reduce(
    (current, mutation) =>
      mutation.type === 'editHousehold' ? { ...current, ...mutation.arguments } : current,
    household,
  );
}

function listMembers({ profile, members }: Membership): UserProfile[] {
  const otherMembers = members.filter(({ id }) => id !== profile.id);
  return [...otherMembers, profile].sort(compareByJoinTime);
}

function reuseIfEqual<Value>(previous: Value, next: Value): Value {
  return isEqual(previous, next) ? previous : next;
}

function reuseIfSameIds(previous: ReadonlySet<string>, next: ReadonlySet<string>) {
  if (previous === next || previous.size !== next.size) return next;
  return [...next].every((id) => previous.has(id)) ? previous : next;
}

/** The only writer of the store. A field whose content is unchanged keeps its identity. */
export class HouseholdPublisher {
  readonly store: StoreApi<HouseholdState>;

  constructor(private membership: Membership) {
    this.store = createStore<HouseholdState>(() => ({
      ...membership,
      members: listMembers(membership),
      isLoaded: false,
      isHistoryLoaded: false,
      data: createEmptyHouseholdData(),
      isOffline: false,
      isQueuePaused: false,
      hasStorageFailure: false,
      pendingMutations: [],
      pendingRecordIds: new Set(),
      failedEdits: [],
    }));
  }

  publishMembership(membership: Membership): void {
    this.membership = membership;
    this.publishState({});
  }

  publishState(fields: Partial<Omit<HouseholdState, DerivedField>>): void {
    const previous = this.store.getState();
    const merged = { ...previous, ...fields };
    const household = applyPendingFields(this.membership.household, merged.pendingMutations);
    const next: HouseholdState = {
      ...merged,
      household: reuseIfEqual(previous.household, household),
      profile: reuseIfEqual(previous.profile, this.membership.profile),
      members: reuseIfEqual(previous.members, listMembers(this.membership)),
      pendingMutations: reuseIfEqual(previous.pendingMutations, merged.pendingMutations),
      pendingRecordIds: reuseIfSameIds(previous.pendingRecordIds, merged.pendingRecordIds),
      failedEdits: reuseIfEqual(previous.failedEdits, merged.failedEdits),
    };
    const keys = Object.keys(next) as (keyof HouseholdState)[];
    if (keys.some((key) => next[key] !== previous[key])) this.store.setState(next);
  }
}
