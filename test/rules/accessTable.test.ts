import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';

import {
  isAllowed,
  NEXT_VERSION,
  RECORD_BUILDERS,
  seedDocuments,
  seedHousehold,
  setUpRulesEnvironment,
} from '@/test/rules/rulesEnvironment';

setUpRulesEnvironment();

const ACTORS = ['signedOut', 'unconfirmed', 'nonMember', 'removed', 'member', 'owner'];
const CONFIRMED_USERS = ['nonMember', 'removed', 'member', 'owner'];
const MEMBERS = ['member', 'owner'];
const COLLECTION_NAMES = Object.keys(RECORD_BUILDERS);

/** Each actor gets a household of their own when a successful request would affect the next. */
async function listAllowedActors(options, sendRequest, { isWrite = true } = {}) {
  const allowedActors = [];
  let household = await seedHousehold(options);
  for (const actor of ACTORS) {
    const client = household.getClient(actor);
    if (!(await isAllowed(sendRequest(client, household)))) continue;
    allowedActors.push(actor);
    if (isWrite) household = await seedHousehold(options);
  }
  return allowedActors;
}

describe.each([
  { period: 'in the trial', options: { trialAgeDays: 29.9 }, canEdit: true },
  { period: 'after the trial', options: { trialAgeDays: 30.1 }, canEdit: false },
])('$period', ({ options, canEdit }) => {
  const listReaders = (read) => listAllowedActors(options, read, { isWrite: false });
  const listWriters = (write) => listAllowedActors(options, write);
  const getExpectedEditors = (actors) => (canEdit ? actors : []);

  describe('users', () => {
    test('a signed-in user reads their own profile', async () => {
      const readers = await listReaders(({ database, userId }) =>
        getDoc(doc(database, 'users', userId)),
      );

      expect(readers).toEqual(['unconfirmed', ...CONFIRMED_USERS]);
    });

    test("members read another member's profile", async () => {
      const readers = await listReaders(({ database }, { getUserId }) =>
        getDoc(doc(database, 'users', getUserId('otherMember'))),
      );

      expect(readers).toEqual(MEMBERS);
    });

    test('members list the profiles of their household', async () => {
      const readers = await listReaders(({ database }, { id }) =>
        getDocs(query(collection(database, 'users'), where('household_id', '==', id))),
      );

      expect(readers).toEqual(MEMBERS);
    });

    test('only the user reads a profile without a household', async () => {
      const readers = await listReaders(({ database }, { getUserId }) =>
        getDoc(doc(database, 'users', getUserId('removed'))),
      );

      expect(readers).toEqual(['removed']);
    });

    test('nobody lists the profiles without a household', async () => {
      const readers = await listReaders(({ database }) =>
        getDocs(query(collection(database, 'users'), where('household_id', '==', null))),
      );

      expect(readers).toEqual([]);
    });

    test('a confirmed user changes their own display name', async () => {
      const writers = await listWriters(({ database, userId }) =>
        updateDoc(doc(database, 'users', userId), { display_name: 'Kim' }),
      );

      expect(writers).toEqual(CONFIRMED_USERS);
    });

    test("nobody changes another member's display name", async () => {
      const writers = await listWriters(({ database }, { getUserId }) =>
        updateDoc(doc(database, 'users', getUserId('otherMember')), { display_name: 'Kim' }),
      );

      expect(writers).toEqual([]);
    });

    test.each([
      { role: 'changed' },
      { household_id: 'changed' },
      { email_confirmed: false },
      { email: 'changed@example.com' },
      { joined_at: 0 },
    ])('nobody sets %o on their profile', async (fields) => {
      const writers = await listWriters(({ database, userId }) =>
        updateDoc(doc(database, 'users', userId), fields),
      );

      expect(writers).toEqual([]);
    });

    test('nobody deletes their profile', async () => {
      const writers = await listWriters(({ database, userId }) =>
        deleteDoc(doc(database, 'users', userId)),
      );

      expect(writers).toEqual([]);
    });
  });

  describe('households', () => {
    test('members read the household', async () => {
      const readers = await listReaders(({ database }, { path }) => getDoc(doc(database, path)));

      expect(readers).toEqual(MEMBERS);
    });

    test('nobody finds a household by its invite code', async () => {
      const readers = await listReaders(({ database }) =>
        getDocs(query(collection(database, 'households'), where('invite_code', '==', 'ABCD2345'))),
      );

      expect(readers).toEqual([]);
    });

    test('the owner changes the name and the currency while editing is allowed', async () => {
      const writers = await listWriters(({ database }, { path }) =>
        updateDoc(doc(database, path), { name: 'Cabin', currency: 'EUR' }),
      );

      expect(writers).toEqual(getExpectedEditors(['owner']));
    });

    test.each([
      { invite_code: 'WXYZ6789' },
      { trial_started_at: 4102444800000 },
      { subscription_status: 'active' },
      { subscription_expires_at: 4102444800000 },
    ])('nobody sets %o', async (fields) => {
      const writers = await listWriters(({ database }, { path }) =>
        updateDoc(doc(database, path), fields),
      );

      expect(writers).toEqual([]);
    });

    test('nobody creates a household', async () => {
      const writers = await listWriters(({ database }, { path }) =>
        setDoc(doc(database, `${path}-new`), { name: 'Cabin', currency: 'EUR' }),
      );

      expect(writers).toEqual([]);
    });

    test('nobody deletes the household', async () => {
      const writers = await listWriters(({ database }, { path }) => deleteDoc(doc(database, path)));

      expect(writers).toEqual([]);
    });
  });

  describe.each(COLLECTION_NAMES)('%s', (name) => {
    const buildRecord = RECORD_BUILDERS[name];
    const expectedEditors = getExpectedEditors(name === 'freezers' ? ['owner'] : MEMBERS);

    test('members query the changes', async () => {
      const readers = await listReaders(({ database }, { path }) =>
        getDocs(query(collection(database, path, name), where('version', '>', 0))),
      );

      expect(readers).toEqual(MEMBERS);
    });

    test(`a record is created by [${expectedEditors}]`, async () => {
      const writers = await listWriters(({ commitRecords, userId }) => {
        const author = name === 'itemEvents' ? { author_id: userId } : {};
        return commitRecords({ [name]: [buildRecord({ id: 'new', ...author })] });
      });

      expect(writers).toEqual(expectedEditors);
    });

    test(`a record is marked as deleted by [${expectedEditors}]`, async () => {
      const writers = await listWriters(({ commitRecords }) =>
        commitRecords({ [name]: [buildRecord({ is_deleted: true })] }),
      );

      expect(writers).toEqual(expectedEditors);
    });

    test('nobody deletes a document', async () => {
      const writers = await listWriters(({ database }, { path }) =>
        deleteDoc(doc(database, path, name, buildRecord().id)),
      );

      expect(writers).toEqual([]);
    });
  });

  describe('sync state and receipts', () => {
    test.each(['sync/state', 'mutationReceipts/stored', 'mutationReceipts/missing'])(
      'members read %s',
      async (documentPath) => {
        const readers = await listReaders(({ database }, { path }) =>
          getDoc(doc(database, path, documentPath)),
        );

        expect(readers).toEqual(MEMBERS);
      },
    );

    test('nobody lists the receipts', async () => {
      const readers = await listReaders(({ database }, { path }) =>
        getDocs(collection(database, path, 'mutationReceipts')),
      );

      expect(readers).toEqual([]);
    });

    test('members write the next version while editing is allowed', async () => {
      const writers = await listWriters(({ writeDocuments }, { path }) =>
        writeDocuments({ [`${path}/sync/state`]: { version: NEXT_VERSION } }),
      );

      expect(writers).toEqual(getExpectedEditors(MEMBERS));
    });

    test('members create a receipt while editing is allowed', async () => {
      const writers = await listWriters(({ commitRecords }) => commitRecords({}));

      expect(writers).toEqual(getExpectedEditors(MEMBERS));
    });

    test('nobody overwrites a receipt', async () => {
      const writers = await listWriters(({ writeDocuments, buildCommit, userId }, { path }) =>
        writeDocuments({
          ...buildCommit(),
          [`${path}/mutationReceipts/stored`]: { version: NEXT_VERSION, author_id: userId },
        }),
      );

      expect(writers).toEqual([]);
    });

    test.each(['sync/state', 'mutationReceipts/stored'])(
      'nobody deletes %s',
      async (documentPath) => {
        const writers = await listWriters(({ database }, { path }) =>
          deleteDoc(doc(database, path, documentPath)),
        );

        expect(writers).toEqual([]);
      },
    );
  });

  describe.each(['purchases', 'replacedPurchases', 'rateLimits', 'householdDeletions'])(
    '%s',
    (name) => {
      test('nobody reads a document', async () => {
        const readers = await listReaders(async ({ database, userId }, { id }) => {
          await seedDocuments({ [`${name}/${userId}`]: { household_id: id, buyer_id: userId } });
          return getDoc(doc(database, name, userId));
        });

        expect(readers).toEqual([]);
      });

      test('nobody writes a document', async () => {
        const writers = await listWriters(({ database, userId }, { id }) =>
          setDoc(doc(database, name, userId), { household_id: id, buyer_id: userId }),
        );

        expect(writers).toEqual([]);
      });
    },
  );
});
