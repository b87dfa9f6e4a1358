import { closePaywall } from '@/test/browser/support/interactions';
import type { Scenario } from '@/test/browser/support/Scenario';

export const scenarios: Scenario[] = [
  { name: 'minimums', path: '/stock' },
  { name: 'shopping list', path: '/stock?view=shopping' },
  { name: 'no minimums', variant: 'empty', path: '/stock' },
  { name: 'nothing to buy', variant: 'empty', path: '/stock?view=shopping' },
  { name: 'long names', variant: 'longNames', path: '/stock' },
  { name: 'shopping offline', variant: 'offline', path: '/stock?view=shopping' },
  { name: 'read-only', variant: 'readOnly', path: '/stock', steps: closePaywall },
  { name: 'add minimum', path: '/stock-rules/new' },
  {
    name: 'add minimum with food',
    variant: 'empty',
    path: '/stock-rules/new',
    steps: (page) => page.getByRole('button', { name: 'Minced beef' }).click(),
  },
  { name: 'edit minimum', path: '/stock-rules/rule-minced-beef' },
];
