import { createContext, type ReactNode } from 'react';

/** Content that every `Screen` shows under the status bar. */
export const ScreenBannerContext = createContext<ReactNode>(null);
