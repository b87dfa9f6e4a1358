import { Banner } from '@/components/ui/Banner';
import { insertNoBreakSpaces } from '@/lib/domain/insertNoBreakSpaces';
import type { RecipeMatch } from '@/lib/domain/recipe';

export function SubstituteNotes({ matches }: { matches: readonly RecipeMatch[] }) {
  return matches.map(
    ({ food_name, substitute_note }) =>
      substitute_note && (
        <Banner
          key={food_name}
          size="compact"
          icon="swap-horizontal"
          message={insertNoBreakSpaces(substitute_note)}
        />
      ),
  );
}
