import { BackendError } from '@/lib/services/BackendError';

/** Decides what happens to a request. `send` delivers it to the server. */
type Interceptor = (send: () => Promise<unknown>, methodName: string) => Promise<unknown>;

const LOCAL_METHOD_NAMES = ['getCurrentUser', 'onUserChange', 'signOut'];

export const rejectWith =
  (reason): Interceptor =>
  () =>
    Promise.reject(new BackendError(reason));

export const loseRequest = rejectWith('offline');

export const loseResponse: Interceptor = async (send) => {
  await send().catch(() => undefined);
  throw new BackendError('offline');
};

/** The route between one device and any `Backend`. */
export function createFaultyNetwork() {
  const requests: { methodName: string; input: unknown[] }[] = [];
  const commits = [];
  const nextInterceptors: { methodName: string; interceptor: Interceptor }[] = [];
  const undeliveredEvents = new Map<object, () => void>();
  let defaultInterceptor: Interceptor = (send) => send();
  let unsettledRequestCount = 0;
  let isOnline = true;
  let areListenersBlocked = false;

  function deliverEvents() {
    if (!isOnline || areListenersBlocked) return;
    const deliveries = [...undeliveredEvents.values()];
    undeliveredEvents.clear();
    deliveries.forEach((deliver) => deliver());
  }

  /** Like a reconnected Firestore listener, it skips to the latest value. */
  function subscribe(method, input) {
    const listener = input.at(-1);
    const unsubscribe = method(...input.slice(0, -1), (value) => {
      undeliveredEvents.set(listener, () => listener(value));
      deliverEvents();
    });
    return () => {
      undeliveredEvents.delete(listener);
      unsubscribe();
    };
  }

  function sendRequest(methodName, method, input) {
    requests.push({ methodName, input });
    if (!isOnline) return loseRequest(method, methodName);

    const index = nextInterceptors.findIndex((each) => each.methodName === methodName);
    const [next] = index === -1 ? [] : nextInterceptors.splice(index, 1);
    async function send() {
      const result = await method(...input);
      if (methodName === 'writeCommit') commits.push(input[0]);
      return result;
    }
    unsettledRequestCount += 1;
    return (next?.interceptor ?? defaultInterceptor)(send, methodName).finally(() => {
      unsettledRequestCount -= 1;
    });
  }

  /** Requests fail once `isAlive` returns false, as those of a killed process would. */
  function wrapBackend(target, isAlive: () => boolean) {
    const wrapMember = (name, member) => {
      if (name === 'auth') return wrapBackend(member, isAlive);
      if (name === 'getHouseholdBackend') return (id) => wrapBackend(member(id), isAlive);
      if (typeof member !== 'function' || LOCAL_METHOD_NAMES.includes(name)) return member;
      if (name.startsWith('on')) return (...input) => subscribe(member, input);
      return (...input) =>
        isAlive() ? sendRequest(name, member, input) : loseRequest(member, name);
    };
    return Object.fromEntries(
      Object.entries(target).map(([name, member]) => [name, wrapMember(name, member)]),
    );
  }

  function interceptNext(methodName: string, interceptor: Interceptor) {
    nextInterceptors.push({ methodName, interceptor });
  }

  return {
    requests,
    /** The commits that the server applied, whether or not the device received the response. */
    commits,
    wrapBackend,
    interceptNext,
    countRequests: (name: string) => requests.filter((each) => each.methodName === name).length,
    isIdle: () => unsettledRequestCount === 0,
    cancelInterceptors: () => void nextInterceptors.splice(0),
    interceptAll(interceptor: Interceptor) {
      defaultInterceptor = interceptor;
    },
    setOnline(value: boolean) {
      isOnline = value;
      deliverEvents();
    },
    setListenersBlocked(value: boolean) {
      areListenersBlocked = value;
      deliverEvents();
    },
    /** Holds the next response to `methodName`, and resolves with a function that delivers it. */
    holdNextResponse(methodName: string): Promise<() => void> {
      return new Promise((resolveHeld) =>
        interceptNext(methodName, async (send) => {
          const result = await send();
          await new Promise<void>((release) => resolveHeld(release));
          return result;
        }),
      );
    },
  };
}
