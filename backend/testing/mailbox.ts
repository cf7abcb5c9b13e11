import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { SMTPServer } from 'smtp-server';

/** A real SMTP server on loopback that keeps what it is sent. It can be stopped and restarted. */
export async function startMailbox() {
  const messages: { to: string[]; raw: string }[] = [];
  let server: SMTPServer;

  async function listen(port: number): Promise<number> {
    server = new SMTPServer({
      disabledCommands: ['AUTH', 'STARTTLS'],
      disableReverseLookup: true,
      closeTimeout: 100,
      async onData(stream, { envelope }, done) {
        messages.push({
          to: envelope.rcptTo.map(({ address }) => address),
          raw: await text(stream),
        });
        done();
      },
    });
    // A sender that is killed resets its connection.
    server.on('error', () => {});
    const socket = server.listen(port, '127.0.0.1');
    await once(socket, 'listening');
    return (socket.address() as AddressInfo).port;
  }

  const port = await listen(0);
  return {
    url: `smtp://127.0.0.1:${port}`,
    messages,
    lastCode: (email: string) =>
      messages.findLast(({ to }) => to.includes(email))?.raw.match(/code is (\d{6})/)?.[1],
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
    restart: () => listen(port),
  };
}
