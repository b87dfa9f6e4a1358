import { buildSync } from 'esbuild';

import { PRODUCTION_FUNCTIONS_BUILD } from '@/scripts/lib/functionsBuild';

buildSync({ ...PRODUCTION_FUNCTIONS_BUILD, logLevel: 'info' });
