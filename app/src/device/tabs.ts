export { createSingleTabCoordinator as createTabCoordinator } from '@forum/core/single-tab';
