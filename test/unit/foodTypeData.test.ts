import { readdirSync } from 'node:fs';

import foodTypes from '@/functions/data/food-types.json';
import { normalizeName } from '@/lib/domain/normalizeName';
import { FOOD_CATEGORIES, foodTypeFieldsSchema } from '@/lib/domain/records/foodType';
import { listArtworkIds } from '@/scripts/artwork/listArtworkIds';
import { loadArtworkSvg } from '@/scripts/artwork/loadArtworkSvg';

function findDuplicates(values: string[]): string[] {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

function listDrawingIds(directory: string): string[] {
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith('.svg'))
    .map((fileName) => fileName.replace(/\.svg$/, ''));
}

describe('predefined foods', () => {
  test('number at least 250', () => {
    expect(foodTypes.length).toBeGreaterThanOrEqual(250);
  });

  test('cover every category', () => {
    const categories = new Set(foodTypes.map((foodType) => foodType.category));

    expect(categories).toEqual(new Set(FOOD_CATEGORIES));
  });

  test('have unique keys', () => {
    expect(findDuplicates(foodTypes.map((foodType) => foodType.key))).toEqual([]);
  });

  test('have kebab-case keys', () => {
    expect(foodTypes.filter(({ key }) => !/^[a-z]+(-[a-z]+)*$/.test(key))).toEqual([]);
  });

  test('share no name or alias after normalization', () => {
    const names = foodTypes.flatMap(({ name, aliases }) => [name, ...aliases]);

    expect(findDuplicates(names.map(normalizeName))).toEqual([]);
  });

  test('have at least one alias each', () => {
    expect(foodTypes.filter(({ aliases }) => aliases.length === 0)).toEqual([]);
  });

  test('have a valid name, category, storage time and unit', () => {
    const invalidFoodTypes = foodTypes.filter(
      (foodType) => !foodTypeFieldsSchema.safeParse(foodType).success,
    );

    expect(invalidFoodTypes).toEqual([]);
  });

  test('cite a FoodKeeper product each', () => {
    expect(foodTypes.filter((foodType) => !Number.isInteger(foodType.foodkeeper_id))).toEqual([]);
  });

  test('store minced beef for 4 months, in packs', () => {
    expect(foodTypes.find(({ key }) => key === 'minced-beef')).toMatchObject({
      name: 'Minced beef',
      storage_months: 4,
      default_unit: 'pack',
    });
  });
});

describe('artwork', () => {
  test('exists with a 128 x 128 viewBox for every id in use', () => {
    const invalidArtworkIds = listArtworkIds().filter(
      (artworkId) => !loadArtworkSvg(artworkId).includes('viewBox="0 0 128 128"'),
    );

    expect(invalidArtworkIds).toEqual([]);
  });

  test('includes no unused food drawing', () => {
    const artworkIds = listArtworkIds();

    expect(listDrawingIds('assets/artwork').filter((id) => !artworkIds.includes(id))).toEqual([]);
  });

  test('has no id that is both a food drawing and a dish drawing', () => {
    const drawingIds = ['assets/artwork', 'assets/artwork/dishes'].flatMap(listDrawingIds);

    expect(findDuplicates(drawingIds)).toEqual([]);
  });

  test('fails to load an unknown id with an error that names it', () => {
    expect(() => loadArtworkSvg('unknown-food')).toThrow('artworkId "unknown-food"');
  });
});
