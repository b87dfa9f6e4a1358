import fc from 'fast-check';

import { MILLISECONDS_PER_HOUR } from '@/lib/domain/dates';
import { GENERATED_COMMAND_TYPES } from '@/test/sync/faults/createRandomCommand';

const DEVICE_COUNT = 3;

const FREQUENT_COMMAND_TYPES = [
  'editItem',
  'removeItems',
  'planMeal',
  'editMeal',
  'undoItemEvents',
];

const commandArbitrary = fc.record({
  type: fc.oneof(
    { weight: 2, arbitrary: fc.constantFrom(...GENERATED_COMMAND_TYPES) },
    { weight: 1, arbitrary: fc.constantFrom(...FREQUENT_COMMAND_TYPES) },
  ),
  choices: fc.array(fc.nat(59), { minLength: 11, maxLength: 11 }),
});

function defineStep(type: string, weight: number, fields = {}) {
  const deviceIndex = fc.nat(DEVICE_COUNT - 1);
  return { weight, arbitrary: fc.record({ type: fc.constant(type), deviceIndex, ...fields }) };
}

const stepArbitrary = fc.oneof(
  defineStep('enqueue', 80, {
    commands: fc.array(commandArbitrary, { minLength: 1, maxLength: 2 }),
  }),
  defineStep('advanceTime', 30, { tickCount: fc.integer({ min: 1, max: 12 }) }),
  defineStep('synchronize', 8),
  defineStep('reconcileNotifications', 10),
  defineStep('retryFailedEdit', 5),
  defineStep('discardFailedEdit', 2),
  defineStep('setOnline', 14, { isOnline: fc.boolean() }),
  defineStep('blockListeners', 3, { isBlocked: fc.boolean() }),
  defineStep('breakRequest', 16, {
    methodName: fc.constantFrom(
      'writeCommit',
      'writeCommit',
      'readVersion',
      'readRecords',
      'readReceipt',
      'readProfile',
    ),
    fault: fc.constantFrom('loseRequest', 'loseResponse', 'delayRequest'),
  }),
  defineStep('restart', 4),
  defineStep('killAfterWrites', 8, { writeCount: fc.nat(14) }),
  defineStep('failAfterWrites', 6, { writeCount: fc.nat(14) }),
  defineStep('takeBackup', 5),
  defineStep('restoreBackup', 4),
  defineStep('setClock', 5, {
    offsetMs: fc.constantFrom(-MILLISECONDS_PER_HOUR, 0, MILLISECONDS_PER_HOUR),
  }),
  defineStep('expireTrial', 1),
  defineStep('activateSubscription', 3),
  defineStep('removeMember', 1),
);

export const scenarioArbitrary = fc.record({
  steps: fc.array(stepArbitrary, { maxLength: 80, size: 'max' }),
  /** How many ticks each request and each response takes, used in rotation. */
  latencies: fc.array(fc.nat(2), { minLength: 7, maxLength: 7 }),
});
