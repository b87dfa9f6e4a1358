import type { Clock } from '@/lib/services/Services';

const TIME_SLICE_MS = 25;

/** Lets the UI render and handle input. */
export function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** Like `forEach`, but yields to the event loop after each time slice. */
export async function forEachInSlices<Element>(
  elements: Iterable<Element>,
  clock: Clock,
  visitElement: (element: Element) => void,
): Promise<void> {
  let sliceStartTime = clock.getTime();
  for (const element of elements) {
    visitElement(element);
    if (clock.getTime() - sliceStartTime >= TIME_SLICE_MS) {
      await yieldToEventLoop();
      sliceStartTime = clock.getTime();
    }
  }
}
