import { sql } from 'drizzle-orm';

import type { Database } from '../db/openDatabase';
import { createPublicRouter, type PublicRouter } from '../http/createRouter';
import { getHealthRoute } from './healthRoutes';

export function createHealthRouter(database: Database): PublicRouter {
  const router = createPublicRouter();

  router.openapi(getHealthRoute, (context) => {
    database.get(sql`select 1`);
    return context.json({ status: 'ok' as const }, 200);
  });

  return router;
}
