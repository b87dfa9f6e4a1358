import { SyncLoop } from '@/lib/sync/SyncLoop';

beforeEach(() => jest.useFakeTimers({ now: 0 }));
afterEach(() => jest.useRealTimers());

function createFailingLoop() {
  const attemptSeconds = [];
  const runStep = jest.fn(async () => {
    attemptSeconds.push(Date.now() / 1000);
    throw new Error('Offline');
  });
  return { attemptSeconds, runStep, loop: new SyncLoop({ runStep, onFailure: () => {} }) };
}

test('doubles the retry delay up to a minute', async () => {
  const { loop, attemptSeconds } = createFailingLoop();

  await loop.wake();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0, 1, 3, 7, 15, 31, 63, 123, 183]);
});

test('starts from the shortest delay again after it has been idle', async () => {
  const { loop, runStep, attemptSeconds } = createFailingLoop();
  await loop.wake();
  await jest.advanceTimersByTimeAsync(10_000);
  runStep.mockResolvedValueOnce(false);
  await loop.wake();

  await loop.wake();
  await jest.advanceTimersByTimeAsync(1000);

  expect(attemptSeconds.slice(-2)).toEqual([10, 11]);
});

test('does not retry once stopped', async () => {
  const { loop, attemptSeconds } = createFailingLoop();
  await loop.wake();

  loop.stop();
  await jest.advanceTimersByTimeAsync(200_000);

  expect(attemptSeconds).toEqual([0]);
});

test('runs another step for a wake that arrives during the last one', async () => {
  const runStep = jest.fn(async () => false);
  const loop = new SyncLoop({ runStep, onFailure: () => {} });
  runStep.mockImplementationOnce(async () => {
    void loop.wake();
    return false;
  });

  await loop.wake();

  expect(runStep).toHaveBeenCalledTimes(2);
});
