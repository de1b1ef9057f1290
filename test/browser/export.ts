// `npm test` builds the preview beside the other suites, so that no core waits for it.
import exportPreview from './support/exportPreview';

void exportPreview();
