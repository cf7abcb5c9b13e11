import { expect, it, vi } from 'vitest';
import { FairQueue } from './fairQueue';

it('shares out time, so that short tasks pass a backlog of long ones', async () => {
  let now = 0;
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now);
  const queue = new FairQueue(1);
  const order = [];
  const ask = (account) =>
    queue.run(account, async () => {
      order.push(account);
      now += account === 'a' ? 100 : 30;
    });
  await Promise.all([...'aaaabbbbbc'].map(ask));
  clock.mockRestore();
  expect(order.join('')).toBe('abcbbbabaa');
});

it('runs no more than its limit at once, and outlives failures', async () => {
  const queue = new FairQueue(2);
  let [running, most] = [0, 0];
  const fail = async () => {
    most = Math.max(most, ++running);
    await new Promise(setImmediate);
    running--;
    throw new Error('failed');
  };
  const results = await Promise.allSettled([...'aaabbc'].map((who) => queue.run(who, fail)));
  expect(results.map(({ status }) => status)).toEqual(Array(6).fill('rejected'));
  expect(most).toBe(2);
});
