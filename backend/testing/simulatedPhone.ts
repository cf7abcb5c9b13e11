import { randomUUID } from 'node:crypto';
import type { RouteDoc } from '@multistop/core/model';
import {
  appendStops,
  createRoute,
  finishStop,
  newStop,
  type StopDraft,
} from '@multistop/core/route';
import { emptyReplica, exchangeChanges, saveRoute, type Replica } from '@multistop/core/sync';
import { ask, syncServerOf, type Callable } from './apiClient';

/** A phone with no screen: the app's own edits and sync engine, over real HTTP. */
export class SimulatedPhone {
  replica: Replica = emptyReplica();

  constructor(readonly token: string) {}

  ask<Reply>(backend: Callable, path: string, body?: object) {
    return ask<Reply>(backend, this.token, path, body);
  }

  sync(backend: Callable): Promise<void> {
    return exchangeChanges({
      read: () => this.replica,
      write: (replica) => (this.replica = replica),
      ...syncServerOf(backend, this.token),
    });
  }

  /** Returns the new route's id. */
  planRoute(name: string, stops: StopDraft[]): string {
    const today = new Date().toISOString().slice(0, 10);
    const doc = createRoute(name, { newId: randomUUID, now: Date.now(), today, timeZone: 'UTC' });
    this.save(doc);
    this.addStops(doc.route.id, stops);
    return doc.route.id;
  }

  addStops(routeId: string, drafts: StopDraft[]): void {
    const doc = this.replica.routes[routeId]!;
    const stops = drafts.map((draft) => newStop(doc, draft, randomUUID(), Date.now()));
    this.save(appendStops(doc, stops));
  }

  finishNextStop(routeId: string): void {
    const doc = this.replica.routes[routeId]!;
    const next = doc.order.stopIds.find((id) => !doc.outcomes[id])!;
    this.save(finishStop(doc, undefined, next, 'done', Date.now()));
  }

  private save(doc: RouteDoc): void {
    this.replica = saveRoute(this.replica, doc, Date.now());
  }
}
