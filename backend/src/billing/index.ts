import { join } from 'node:path';
import type { Settings } from '../config/settings';
import type { Database } from '../db/database';
import type { FeaturePlugin } from '../http/featurePlugin';
import { billingRoutes, NOTIFICATIONS_PATH } from './routes';

/** Chooses the store. A real one's adapter goes in where production now passes none. */
export const billing: FeaturePlugin<{ db: Database; settings: Settings }> = async (
  app,
  { db, settings },
) => {
  if (settings.mode === 'production') return void app.register(billingRoutes, { db });

  const { openSimulator, simulatorRoutes } = await import('./simulator');
  const simulator = await openSimulator({
    file: settings.mode === 'local' ? join(settings.DATA_DIR, 'simulated-store.json') : undefined,
    post: async (notification) => {
      const reply = await app.inject({ method: 'POST', url: NOTIFICATIONS_PATH, ...notification });
      return reply.statusCode < 500;
    },
  });
  app.register(billingRoutes, { db, store: simulator.appStore });
  app.register(simulatorRoutes, { simulator });
};
