// The service worker's entry point. Each module adds its own event listeners.
import { clientsClaim } from 'workbox-core';
import { registerApiBypass } from './api-bypass';
import { registerBuildCache } from './build-cache';
import { registerNotificationTaps } from './notification-taps';
import { registerSealedVideo } from './sealed-video';
import { registerUpdateActivation } from './update-activation';

clientsClaim();
registerUpdateActivation();
registerNotificationTaps();
registerApiBypass();
registerSealedVideo();
registerBuildCache();
