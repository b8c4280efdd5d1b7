import { defineDurabilitySuite } from './support/durability-suite';

defineDurabilitySuite({ serverCount: 2, commandCount: 10_000 });
