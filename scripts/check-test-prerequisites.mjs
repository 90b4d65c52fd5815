import {
  findChromium,
  requireCommand,
  requireGo,
  requireRedis,
} from './prerequisites.mjs';

requireGo();
requireCommand('dropdb', "PostgreSQL's client programs");
requireCommand('redis-server', 'Redis');
findChromium();
await requireRedis();
