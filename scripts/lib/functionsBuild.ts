import type { BuildOptions } from 'esbuild';

import { ROOT_DIRECTORY } from '@/scripts/lib/paths';

/** A deployment uploads one directory, so the bundle has to carry lib/domain/ and the data. */
function createBuildOptions(entryPoint: string, outfile: string): BuildOptions {
  return {
    absWorkingDir: ROOT_DIRECTORY,
    entryPoints: [entryPoint],
    outfile,
    bundle: true,
    packages: 'external',
    platform: 'node',
    target: 'node20',
    sourcemap: true,
  };
}

export const PRODUCTION_FUNCTIONS_BUILD = createBuildOptions(
  'functions/src/index.ts',
  'functions/build/index.js',
);

export const DEV_FUNCTIONS_BUILD = createBuildOptions(
  'dev/functions/index.ts',
  'dev/functions/build/index.js',
);
