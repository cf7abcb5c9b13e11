import {
  simulatedCheckoutSchema,
  simulatorSettingsSchema,
  storeAccountNameSchema,
  storeEventSchema,
} from '@multistop/core/subscription';
import { z } from 'zod';
import type { FeaturePlugin } from '../../http/featurePlugin';
import { HttpError } from '../../http/httpError';
import type { Simulator } from './simulator';

const BASE = '/simulated-store/:name';
const params = z.object({ name: storeAccountNameSchema });
const bare = { schema: { params } };
const taking = <Body extends z.ZodType>(body: Body) => ({ schema: { params, body } });

export const simulatorRoutes: FeaturePlugin<{ simulator: Simulator }> = async (
  app,
  { simulator },
) => {
  const shopper = (request: { params: { name: string } }) => simulator.shopper(request.params.name);

  app.get(BASE, bare, async (request) => shopper(request).view());

  app.get(`${BASE}/plans`, bare, async (request) => ({ plans: await shopper(request).plans() }));

  app.get(`${BASE}/purchases`, bare, async (request) => ({
    purchases: await shopper(request).purchases(),
  }));

  app.post(`${BASE}/purchases`, taking(simulatedCheckoutSchema), (request) =>
    shopper(request).checkOut(request.body),
  );

  app.post(`${BASE}/finish`, taking(z.object({ purchaseId: z.string() })), async (request) => {
    await shopper(request).finish(request.body.purchaseId);
    return {};
  });

  app.post(`${BASE}/settings`, taking(simulatorSettingsSchema.partial()), async (request) => {
    await shopper(request).configure(request.body);
    return shopper(request).view();
  });

  app.post(`${BASE}/events`, taking(z.object({ event: storeEventSchema })), async (request) => {
    if (await shopper(request).play(request.body.event)) return shopper(request).view();
    throw new HttpError(409, 'event_not_possible', 'That cannot happen in this state.');
  });
};
