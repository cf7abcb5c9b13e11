import { emptyReplica, exchangeChanges, type PushRequest, type Replica } from '../../src/sync';
import type { SyncServer } from './phone';

class SignalLost extends Error {}

/** A phone whose requests move only when the history says so. */
export class FlakyPhone {
  replica = emptyReplica();
  clockError = 0;
  /** Every push ever begun. Any of them may reach the server late, or again. */
  readonly pushes: PushRequest[] = [];
  private saved = this.replica;
  private exchange: Promise<void> | null = null;
  private underWay: { step(): Promise<void>; lose(): void } | null = null;

  constructor(private server: SyncServer) {}

  /** A tap is saved at once. What sync writes may not be by the time the app is killed. */
  edit(replica: Replica) {
    this.saved = this.replica = replica;
  }

  /** Starts a request, lets the server take it, or delivers its reply: whichever is next. */
  async advance() {
    if (this.underWay) await this.underWay.step();
    else this.begin();
    await new Promise((resolve) => setImmediate(resolve));
  }

  async loseSignal() {
    this.underWay?.lose();
    await this.exchange;
  }

  async restart() {
    await this.loseSignal();
    this.replica = this.saved;
  }

  async syncFully() {
    await this.loseSignal();
    do await this.advance();
    while (this.underWay);
    await this.exchange;
  }

  private begin() {
    this.exchange = exchangeChanges({
      read: () => this.replica,
      write: (replica) => void (this.replica = replica),
      pull: (since) => this.travel(() => this.server.pull(since)),
      push: (request) => {
        this.pushes.push(request);
        return this.travel(() => this.server.push(request));
      },
    }).catch((error) => {
      if (!(error instanceof SignalLost)) throw error;
    });
  }

  private travel<Reply>(ask: () => Promise<Reply>): Promise<Reply> {
    return new Promise<Reply>((resolve, reject) => {
      let reply: Reply | undefined;
      this.underWay = {
        step: async () => (reply ? resolve(reply) : void (reply = await ask())),
        lose: () => reject(new SignalLost()),
      };
    }).finally(() => (this.underWay = null));
  }
}
