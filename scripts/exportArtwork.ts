import { exportArtworkImages } from '@/scripts/artwork/exportArtworkImages';
import { exportBrandImages } from '@/scripts/artwork/exportBrandImages';

const OUTPUT_DIRECTORY = 'assets/generated';

// A rejection is left unhandled so that Node prints it and exits with a failure code.
void Promise.all([exportArtworkImages(OUTPUT_DIRECTORY), exportBrandImages(OUTPUT_DIRECTORY)]);
