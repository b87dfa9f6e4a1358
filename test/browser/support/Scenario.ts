import type { Page } from 'playwright-core';

import type { Account } from '@/dev/seed/accounts';

export type Variant =
  | 'signedOut'
  | 'unconfirmed'
  | 'noHousehold'
  /** The owner of a new household: one freezer and no items. */
  | 'empty'
  /** The owner of the demo household. The variants below it start from that household too. */
  | 'demo'
  | 'member'
  | 'longNames'
  | 'readOnly'
  | 'offline';

/** Each field is set in the variants that have one. */
export interface Fixture {
  account?: Account;
  householdId?: string;
}

export interface Scenario {
  name: string;
  /** The default is `demo`. */
  variant?: Variant;
  /** The route to open. The default is `/`. */
  path?: string;
  /** Required when `steps` saves anything: scenarios of one variant otherwise share a household. */
  isIsolated?: boolean;
  /** Changes the server's data before the app signs in. Implies `isIsolated`. */
  seed?(fixture: Fixture): Promise<unknown>;
  /** Should end by waiting for what the screenshot is to show. */
  steps?(page: Page, fixture: Fixture): Promise<unknown>;
}
