import type { ServerFeature } from '../../server-feature';
import { eraseExpiredMessages } from './erase-expired-messages';

export const chatFeature: ServerFeature = {
  jobs: [{ name: 'erase-expired-messages', schedule: '* * * * *', run: eraseExpiredMessages }],
};
