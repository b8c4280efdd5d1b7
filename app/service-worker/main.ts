// The service worker's entry point. Each module adds its own event listeners.
import { clientsClaim } from 'workbox-core';
import { registerApiBypass } from './api-bypass';
import { registerBuildCache } from './build-cache';
import { registerSealedVideo } from './sealed-video';
import { registerUpdateActivation } from './update-activation';

clientsClaim();
registerUpdateActivation();
registerApiBypass();
registerSealedVideo();
registerBuildCache();
