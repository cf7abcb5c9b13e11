// Local mode on a PostgreSQL server, which no command offers: the fault tests need the simulated
// store, and a database that outlives the backend.
import { assembleBackend } from '../src/cli/assembleBackend';
import { listen } from '../src/cli/listen';
import { readSettings } from '../src/config/settings';
import { openPostgres } from '../src/db/postgres';

const settings = readSettings('local');
await listen(await assembleBackend(settings, await openPostgres(settings.DATABASE_URL!)), settings);
