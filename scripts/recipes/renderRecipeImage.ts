import sharp from 'sharp';

import { loadArtworkSvg } from '@/scripts/artwork/loadArtworkSvg';
import type { RecipeArtwork } from '@/scripts/recipes/readRecipeFiles';

const WIDTH_PIXELS = 780;
const HEIGHT_PIXELS = 366;

const GRADIENT_COLORS: Record<RecipeArtwork['tint'], [string, string]> = {
  peach: ['#FFE2BC', '#FFB88F'],
  yellow: ['#FFF3C4', '#FFD77E'],
  green: ['#D9F4D0', '#9FDFB0'],
  blue: ['#D6EFFF', '#9CCFF7'],
  lilac: ['#E4E4FF', '#BFC3FA'],
};

type Placement = { centerX: number; centerY: number; size: number; rotationDegrees: number };

const DISH_PLACEMENT: Placement = { centerX: 390, centerY: 180, size: 330, rotationDegrees: 0 };
const INGREDIENT_PLACEMENTS: Placement[] = [
  { centerX: 112, centerY: 108, size: 116, rotationDegrees: -12 },
  { centerX: 664, centerY: 232, size: 120, rotationDegrees: 10 },
  { centerX: 132, centerY: 268, size: 100, rotationDegrees: 8 },
];

// An embedded SVG would be rasterized at its 128-pixel viewBox and scaled up, so embed a PNG.
async function buildImageElement(artworkId: string, placement: Placement): Promise<string> {
  const { centerX, centerY, size, rotationDegrees } = placement;
  const png = await sharp(Buffer.from(loadArtworkSvg(artworkId)))
    .resize(size)
    .png()
    .toBuffer();
  return `<image href="data:image/png;base64,${png.toString('base64')}"
    x="${-size / 2}" y="${-size / 2}" width="${size}" height="${size}"
    transform="translate(${centerX} ${centerY}) rotate(${rotationDegrees})"/>`;
}

async function buildRecipeSvg(artwork: RecipeArtwork): Promise<string> {
  const [startColor, endColor] = GRADIENT_COLORS[artwork.tint];
  const imageElements = await Promise.all([
    ...INGREDIENT_PLACEMENTS.flatMap((placement, index) => {
      const artworkId = artwork.ingredient_ids[index];
      return artworkId ? buildImageElement(artworkId, placement) : [];
    }),
    buildImageElement(artwork.dish_id, DISH_PLACEMENT),
  ]);

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH_PIXELS}" height="${HEIGHT_PIXELS}">
    <linearGradient id="tint" x2="1" y2="1">
      <stop stop-color="${startColor}"/><stop offset="1" stop-color="${endColor}"/>
    </linearGradient>
    <filter id="shadow" filterUnits="userSpaceOnUse" color-interpolation-filters="sRGB">
      <feDropShadow dy="9" stdDeviation="8" flood-opacity="0.2"/>
    </filter>
    <rect width="100%" height="100%" fill="url(#tint)"/>
    <circle cx="50%" cy="50%" r="218" fill="white" opacity="0.36"/>
    <g filter="url(#shadow)">${imageElements.join('')}</g>
  </svg>`;
}

/** Returns a WebP image of the dish and its ingredients on a tinted gradient. */
export async function renderRecipeImage(artwork: RecipeArtwork): Promise<Buffer> {
  return sharp(Buffer.from(await buildRecipeSvg(artwork)))
    .removeAlpha()
    .webp({ quality: 72, smartSubsample: true })
    .toBuffer();
}
