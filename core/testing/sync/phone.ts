import { emptyReplica, type Replica, type SyncPort } from '../../src/sync';

export type SyncServer = Pick<SyncPort, 'pull' | 'push'>;

/** A replica and the port that `exchangeChanges` works it through. */
export function phoneOn({ pull, push }: SyncServer, replica: Replica = emptyReplica()) {
  const phone = {
    replica,
    read: (): Replica => phone.replica,
    write: (next: Replica): void => void (phone.replica = next),
    pull,
    push,
  };
  return phone;
}
