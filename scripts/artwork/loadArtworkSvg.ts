import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { icons as notoIconSet } from '@iconify-json/noto';

const DRAWING_DIRECTORIES = ['assets/artwork', 'assets/artwork/dishes'];

/**
 * Returns an SVG document with a 128 x 128 viewBox. A drawing of our own takes precedence over the
 * Noto icon of the same name. Paths are relative to the repository root, where npm runs scripts.
 */
export function loadArtworkSvg(artworkId: string): string {
  const drawingPath = DRAWING_DIRECTORIES.map((directory) =>
    path.join(directory, `${artworkId}.svg`),
  ).find((candidatePath) => existsSync(candidatePath));
  if (drawingPath) return readFileSync(drawingPath, 'utf8');

  const notoIcon = notoIconSet.icons[artworkId];
  if (!notoIcon) {
    throw new Error(
      `artworkId "${artworkId}" is neither a Noto icon nor an SVG file in ${DRAWING_DIRECTORIES.join(' or ')}`,
    );
  }
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 128 128">${notoIcon.body}</svg>`;
}
