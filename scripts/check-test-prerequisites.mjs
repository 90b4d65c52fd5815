import {findChromium, requireGo, requireRedis} from './prerequisites.mjs';

requireGo();
findChromium();
await requireRedis();
