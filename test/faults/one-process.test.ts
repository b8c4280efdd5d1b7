import { defineDurabilitySuite } from './support/durability-suite';

defineDurabilitySuite({ serverCount: 1, commandCount: 10_000 });
