const TIMEOUT_MS = 30_000;

export async function waitUntil(condition: () => unknown): Promise<void> {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!condition()) {
    if (Date.now() > deadline) throw new Error(`Timed out waiting until ${condition}`);
    await new Promise((resolve) => setTimeout(resolve, 1));
  }
}
