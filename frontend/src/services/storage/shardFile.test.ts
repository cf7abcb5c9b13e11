import fc from 'fast-check';
import { openShardFile } from './shardFile';

/** Like IndexedDB: writes take effect whole and in order, each when the test lets it. */
function orderedStore() {
  const values = new Map();
  const waiting = [];
  const inTurn = (apply) =>
    new Promise((resolve, reject) =>
      waiting.push((fails) => (fails ? reject(new Error('Full')) : resolve(apply()))),
    );
  return {
    values,
    waiting,
    get: async (key) => values.get(key) ?? null,
    getMany: async (keys) => keys.map((key) => values.get(key) ?? null),
    keys: async () => [...values.keys()],
    setThen: (entries, last) => inTurn(() => [...entries, last].forEach((e) => values.set(...e))),
    remove: (keys) => inTurn(() => keys.forEach((key) => values.delete(key))),
  };
}

const settle = () => new Promise(setImmediate);
const reopen = async (store) =>
  Object.fromEntries([...(await openShardFile(store)).shards].map(([k, v]) => [k, v.read()]));

it('holds the newest write that succeeded, however writes overlap and fail', async () => {
  const state = fc.dictionary(fc.constantFrom('a', 'b'), fc.nat(1));
  const steps = fc.array(fc.oneof(state, fc.constantFrom('end', 'fail')), { size: 'medium' });
  const property = fc.asyncProperty(steps, async (script) => {
    const store = orderedStore();
    const file = await openShardFile(store);
    const acknowledged = [{}];
    let writes = 0;
    const write = (saved) => {
      const turn = ++writes;
      file.write(new Map(Object.entries(saved))).then(
        () => (acknowledged[turn] = saved),
        () => {},
      );
    };
    const take = async (step) => {
      if (typeof step === 'string') store.waiting.shift()?.(step === 'fail');
      else write(step);
      await settle();
      expect(await reopen(store)).toEqual(acknowledged.at(-1));
    };
    for (const step of [...script, { last: 1 }]) await take(step);
    while (store.waiting.length > 0) await take('end');
    expect(acknowledged.at(-1)).toEqual({ last: 1 });
    expect(store.values.size).toBe(2);
  });
  await fc.assert(property, { seed: 1, numRuns: 100 });
});
