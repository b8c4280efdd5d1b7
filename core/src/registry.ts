import { createRegistry } from './sync/registry';

/** Every table and command of the product. */
export const registry = createRegistry([]);
