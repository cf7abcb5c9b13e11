import { z } from 'zod';
import { openLane, type TextStore } from '../legs';

const KEY = 'legs:rough';
const savedSchema = z.array(z.string());

/**
 * The routes whose order was found without their legs, saved so that they sharpen after a restart
 * too. If storage fails they keep the order they have, and their ETAs sharpen all the same.
 */
export function openRoughOrders(store: TextStore) {
  const lane = openLane();
  const read = async () => savedSchema.parse(JSON.parse((await store.get(KEY)) ?? '[]'));
  const list = () => read().catch(() => []);
  const change = (changed: (routeIds: string[]) => string[]) =>
    lane(async () => {
      const routeIds = changed(await list());
      await (routeIds.length > 0 ? store.set(KEY, JSON.stringify(routeIds)) : store.remove([KEY]));
    }).catch(() => {});

  return {
    list: () => lane(list),
    add: (routeId: string) => change((routeIds) => [...new Set(routeIds).add(routeId)]),
    remove: (routeId: string) => change((routeIds) => routeIds.filter((id) => id !== routeId)),
    clear: () => change(() => []),
  };
}
