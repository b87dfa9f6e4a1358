import { getEntitlement } from '@/lib/domain/getEntitlement';
import { COLLECTION_NAMES } from '@/lib/domain/records/householdData';
import { BackendError } from '@/lib/services/BackendError';
import { createFakeAuth } from '@/test/fakes/createFakeAuth';
import { buildHousehold, buildProfile } from '@/test/support/builders';

const copyValue = (value) => JSON.parse(JSON.stringify(value));

function matchesQuery(name, record, query) {
  if (query.type === 'changes') return record.version > query.afterVersion;
  if (name === 'itemEvents') return record.occurred_at >= query.historyStartTime;
  return !record.is_deleted;
}

/** An in-memory server with the access rules that the sync protocol depends on. */
export function createFakeServer() {
  const accounts = new Map();
  const profiles = new Map();
  const households = new Map();
  const watchers = new Set<() => void>();

  const notifyWatchers = () => [...watchers].forEach((watcher) => watcher());

  /** Like a Firestore listener: reports the value now and on each change, unless access is denied. */
  function watchValue(getValue, listener) {
    let reportedJson;
    function watcher() {
      let json;
      try {
        json = JSON.stringify(getValue());
      } catch {
        return;
      }
      if (json === reportedJson) return;
      reportedJson = json;
      queueMicrotask(() => watchers.has(watcher) && listener(JSON.parse(json)));
    }
    watchers.add(watcher);
    watcher();
    return () => void watchers.delete(watcher);
  }

  function setMembership(userId, householdId, role = 'member') {
    const { email } = accounts.get(userId);
    profiles.set(
      userId,
      buildProfile({
        id: userId,
        email,
        display_name: email.split('@')[0],
        household_id: householdId,
        role,
        joined_at: householdId && profiles.size,
      }),
    );
    notifyWatchers();
  }

  function writeRecords(householdId, changes) {
    const household = households.get(householdId);
    household.version += 1;
    for (const [name, records] of Object.entries(copyValue(changes))) {
      for (const record of records) {
        household.records[name].set(record.id, { ...record, version: household.version });
      }
    }
    notifyWatchers();
  }

  function updateHousehold(householdId, fields) {
    Object.assign(households.get(householdId).document, fields);
    notifyWatchers();
  }

  function createHousehold(ownerId, name = 'Home', records = {}) {
    const id = `household-${households.size + 1}`;
    households.set(id, {
      document: buildHousehold({ id, name, invite_code: `ABCDEFG${households.size + 2}` }),
      version: 0,
      records: Object.fromEntries(COLLECTION_NAMES.map((each) => [each, new Map()])),
      receipts: new Map(),
    });
    writeRecords(id, records);
    setMembership(ownerId, id, 'owner');
    return id;
  }

  function createHouseholdBackend(householdId, getProfile) {
    const isMember = () => getProfile()?.household_id === householdId;
    function openHousehold() {
      if (!isMember()) throw new BackendError('permissionDenied');
      return households.get(householdId);
    }
    const getDocument = () => openHousehold().document;
    const getVersion = () => openHousehold().version;
    const getMembers = () =>
      openHousehold() && [...profiles.values()].filter((each) => each.household_id === householdId);

    return {
      readHousehold: async () => copyValue(getDocument()),
      readMembers: async () => copyValue(getMembers()),
      readVersion: async () => getVersion(),
      readReceipt: async (mutationId) => openHousehold().receipts.get(mutationId) ?? null,
      readRecords: async (name, query) =>
        [...openHousehold().records[name].values()]
          .filter((record) => matchesQuery(name, record, query))
          .map((record) => ({ id: record.id, data: copyValue(record) })),
      async writeCommit({ mutationId, version, changes, householdFields, lostCommandJson }) {
        const household = openHousehold();
        if (version !== household.version + 1) throw new BackendError('versionConflict');
        const isDenied =
          getEntitlement(household.document, Date.now()).status === 'expired' ||
          household.receipts.has(mutationId) ||
          ((householdFields || changes.freezers) && getProfile().role !== 'owner');
        if (isDenied) throw new BackendError('permissionDenied');

        household.receipts.set(mutationId, { version, lostCommandJson, authorId: getProfile().id });
        Object.assign(household.document, householdFields);
        writeRecords(householdId, changes);
      },
      onHouseholdChange: (listener) =>
        watchValue(() => (isMember() ? getDocument() : null), listener),
      onMembersChange: (listener) => watchValue(getMembers, listener),
      onVersionChange: (listener) => watchValue(getVersion, listener),
    };
  }

  const callables = {
    createHousehold: (userId, { name }) => ({ householdId: createHousehold(userId, name) }),
    joinHousehold(userId, { code }) {
      const household = [...households.values()].find((each) => each.document.invite_code === code);
      if (!household) throw new BackendError('codeNotFound');
      setMembership(userId, household.document.id);
      return { householdId: household.document.id };
    },
    leaveHousehold: (userId) => setMembership(userId, null),
    deleteAccount(userId) {
      accounts.delete(userId);
      profiles.delete(userId);
      notifyWatchers();
    },
  };

  /** One device's `Backend`. It stays signed in across restarts, as Auth's persistence does. */
  function createBackend() {
    const auth = createFakeAuth(accounts);
    const getProfile = () => profiles.get(auth.getCurrentUser()?.id) ?? null;
    return {
      auth,
      callFunction: async (name, input) => callables[name](auth.getCurrentUser().id, input),
      readProfile: async () => copyValue(getProfile()),
      onProfileChange: (_userId, listener) => watchValue(getProfile, listener),
      async updateDisplayName(userId, displayName) {
        profiles.get(userId).display_name = displayName;
        notifyWatchers();
      },
      getHouseholdBackend: (householdId) => createHouseholdBackend(householdId, getProfile),
      reconnectListeners: async () => undefined,
    };
  }

  return {
    accounts,
    createBackend,
    createHousehold,
    setMembership,
    updateHousehold,
    writeRecords,
    getHousehold: (householdId) => households.get(householdId),
    listRecords: (householdId, name) =>
      [...households.get(householdId).records[name].values()].filter((each) => !each.is_deleted),
    createAccount(id) {
      const account = { id, email: `${id}@example.com`, password: 'frozen-peas' };
      accounts.set(id, { ...account, isEmailConfirmed: true });
      return account;
    },
  };
}
