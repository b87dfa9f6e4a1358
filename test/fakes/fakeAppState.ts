import type { AppStateStatus } from 'react-native';

const changeListeners = new Set<(status: AppStateStatus) => void>();

/** The change events of `AppState`, which React Native's own mock never emits. */
export const fakeAppState = {
  addEventListener(type: string, listener: (status: AppStateStatus) => void) {
    if (type === 'change') changeListeners.add(listener);
    return { remove: () => changeListeners.delete(listener) };
  },
  emitChange: (status: AppStateStatus) => changeListeners.forEach((listener) => listener(status)),
};
