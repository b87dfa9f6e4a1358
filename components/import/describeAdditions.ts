import type { Formatter } from '@/lib/domain/createFormatter';
import type { ImportPlan } from '@/lib/transfer/createImportPlan';

const MAX_LISTED_NAME_COUNT = 6;

interface Addition {
  /** For example "2 new foods". */
  title: string;
  /** For example "Kalops, Gumbo". */
  nameList: string;
}

/** Lists the foods, freezers and compartments that the import creates. */
export function describeAdditions(plan: ImportPlan, formatter: Formatter): Addition[] {
  const { newFoods, freezerChanges } = plan;
  const groups = [
    { noun: 'new food', records: newFoods },
    {
      noun: 'new freezer',
      records: freezerChanges.map(({ freezer }) => freezer).filter(({ isNew }) => isNew),
    },
    {
      noun: 'new compartment',
      records: freezerChanges.flatMap((change) => change.newCompartments),
    },
  ];

  return groups
    .filter(({ records }) => records.length > 0)
    .map(({ noun, records }) => {
      const names = records.slice(0, MAX_LISTED_NAME_COUNT).map(({ name }) => name);
      const unlistedCount = records.length - names.length;
      const suffix = unlistedCount > 0 ? ` and ${formatter.formatNumber(unlistedCount)} more` : '';
      return {
        title: formatter.formatCount(records.length, noun),
        nameList: names.join(', ') + suffix,
      };
    });
}
