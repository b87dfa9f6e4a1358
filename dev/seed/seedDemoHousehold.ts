import {
  callFunctionAs,
  createAccount,
  createUniqueEmail,
  type Account,
} from '@/dev/seed/accounts';
import { createDemoRecords, type DemoSize } from '@/dev/seed/createDemoRecords';
import { addMember, readRecords, seedRecords } from '@/dev/seed/households';

interface DemoHousehold {
  householdId: string;
  owner: Account;
  member: Account;
}

interface DemoOptions extends DemoSize {
  ownerEmail?: string;
  memberEmail?: string;
}

/** Creates two accounts and their household on the running emulators. */
export async function seedDemoHousehold(options: DemoOptions = {}): Promise<DemoHousehold> {
  const { ownerEmail = createUniqueEmail('anna'), memberEmail = createUniqueEmail('erik') } =
    options;
  const owner = await createAccount({ email: ownerEmail });
  const member = await createAccount({ email: memberEmail });
  const { householdId } = await callFunctionAs(owner, 'createHousehold', {
    name: 'The Lindqvists',
  });
  await addMember(householdId, member);

  const foodTypes = await readRecords(householdId, 'foodTypes');
  const context = {
    now: Date.now(),
    ownerId: owner.id,
    memberId: member.id,
    foodTypesByKey: new Map(foodTypes.map((foodType) => [foodType.key ?? foodType.id, foodType])),
  };
  await seedRecords(householdId, createDemoRecords(context, options));
  return { householdId, owner, member };
}
