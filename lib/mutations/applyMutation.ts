import type { HouseholdFields } from '@/lib/domain/records/household';
import type { HouseholdData, RecordChanges } from '@/lib/domain/records/householdData';
import type { Command, CommandArguments, CommandType, Mutation } from '@/lib/mutations/commands';
import { Draft } from '@/lib/mutations/Draft';
import * as compartments from '@/lib/mutations/reducers/compartments';
import { editItem } from '@/lib/mutations/reducers/editItem';
import * as foodTypes from '@/lib/mutations/reducers/foodTypes';
import * as freezers from '@/lib/mutations/reducers/freezers';
import { addItem, importItems } from '@/lib/mutations/reducers/addItem';
import * as mealPlans from '@/lib/mutations/reducers/mealPlans';
import * as mealStatus from '@/lib/mutations/reducers/mealStatus';
import { moveItems } from '@/lib/mutations/reducers/moveItems';
import { removeItems } from '@/lib/mutations/reducers/removeItems';
import * as stockRules from '@/lib/mutations/reducers/stockRules';
import { undoItemEvents } from '@/lib/mutations/reducers/undoItemEvents';
import { type Rejection, RejectionError } from '@/lib/mutations/rejections';

type MutationResult =
  | {
      status: 'applied';
      /** Empty when the mutation changes no record. */
      changes: RecordChanges;
      householdFields: Partial<HouseholdFields> | null;
      /** The part of an edit that lost a conflict, to be listed as failed. */
      lostCommand: Command | null;
    }
  /** `error` is set when the reducer threw, which is a defect to report. */
  | { status: 'rejected'; rejection: Rejection; error?: unknown };

/** A reducer writes to the draft, and returns the part of its command that lost a conflict. */
type Reducers = {
  [Type in CommandType]: (draft: Draft, input: CommandArguments[Type]) => Command | void;
};

const REDUCERS: Reducers = {
  addItem,
  importItems,
  editItem,
  removeItems,
  moveItems,
  undoItemEvents,
  ...foodTypes,
  ...freezers,
  ...compartments,
  ...mealPlans,
  ...mealStatus,
  ...stockRules,
  // The household document is not versioned, so its fields go to `householdFields` as they are.
  editHousehold: () => undefined,
};

function runReducer<Type extends CommandType>(
  draft: Draft,
  command: { type: Type; arguments: CommandArguments[Type] },
) {
  return REDUCERS[command.type](draft, command.arguments);
}

/** Produces both the optimistic view and the committed write. Pure, and never throws. */
export function applyMutation(
  data: HouseholdData,
  mutation: Mutation,
  userId: string,
): MutationResult {
  const draft = new Draft(data, { mutationId: mutation.id, editedAt: mutation.edited_at, userId });
  try {
    const lostCommand = runReducer(draft, mutation) ?? null;
    const householdFields = mutation.type === 'editHousehold' ? mutation.arguments : null;
    return { status: 'applied', changes: draft.getChanges(), householdFields, lostCommand };
  } catch (error) {
    return error instanceof RejectionError
      ? { status: 'rejected', rejection: error.rejection }
      : { status: 'rejected', rejection: 'invalidEdit', error };
  }
}
