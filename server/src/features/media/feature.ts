import type { ServerFeature } from '../../server-feature';
import { eraseUnusedBlobs } from './erase-blobs';
import { readPart } from './read-part';
import { cancelUpload, continueUpload, writePart } from './upload-routes';

export const mediaFeature: ServerFeature = {
  routes: [continueUpload, writePart, cancelUpload, readPart],
  jobs: [{ name: 'erase-unused-blobs', schedule: '* * * * *', run: eraseUnusedBlobs }],
};
