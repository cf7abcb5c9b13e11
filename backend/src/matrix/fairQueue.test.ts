import { expect, it } from 'vitest';
import { FairQueue } from './fairQueue';

it('serves a newcomer after one more task of a long backlog', async () => {
  const queue = new FairQueue(1);
  const order = [];
  const ask = (account) => queue.run(account, async () => order.push(account));
  await Promise.all([...'aaaaabc'].map(ask));
  expect(order.join('')).toBe('aabcaaa');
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
