import { createContext } from 'react';

import { useRequiredContext } from '@/hooks/contexts';
import type { Formatter } from '@/lib/domain/createFormatter';

export const FormatterContext = createContext<Formatter | null>(null);
FormatterContext.displayName = 'FormatterContext';

/** Returns the formatter for the device's locale and the household's currency. */
export function useFormatter(): Formatter {
  return useRequiredContext(FormatterContext);
}
