import { commandSchema } from '@/lib/mutations/commands';
import { checkScenarios } from '@/test/sync/faults/checkScenarios';
import { createFakeEnvironment } from '@/test/sync/faults/createFakeEnvironment';

const SEQUENCE_COUNT = Number(process.env.FAULT_SEQUENCE_COUNT ?? 200);
const TIMEOUT_MS = SEQUENCE_COUNT * 2000;

test(
  'three devices keep every guarantee through random faults and every type of command',
  async () => {
    const { committedTypes } = await checkScenarios(createFakeEnvironment, SEQUENCE_COUNT);

    const commandTypes = commandSchema.options.map(({ shape }) => shape.type.value);
    expect(committedTypes).toEqual(new Set(commandTypes));
  },
  TIMEOUT_MS,
);
