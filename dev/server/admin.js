// `npm run dev:admin`: the maintainer's tool on the database that `npm run dev` uses.
import { getDevDatabaseUrl } from './localDatabase.js';

process.env.DATABASE_URL = getDevDatabaseUrl();
await import('../../server/admin/index.js');
