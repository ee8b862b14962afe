import { callDatabase } from '../_shared/database.ts';
import { configuredVendor } from '../_shared/partners/httpVendor.ts';
import { serveScheduled } from '../_shared/serve.ts';

serveScheduled(async () =>
  callDatabase<{ products: number }>('replace_catalogue', { p_providers: await configuredVendor().catalogue() }),
);
