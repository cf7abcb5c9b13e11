import type { SavedJson } from './savedJson';
import type { Shards } from './shardFile';

export type Tree = Record<string, unknown>;

/** Tables that are stored an entry at a time, so that a tap rewrites one route and not all. */
const SPLIT = new Set([
  'replica',
  'replica/routes',
  'replica/outbox',
  'replica/waiting',
  'replica/importJobs',
]);
const EMPTY_TABLE = {};

const isRoute = (name: string) => /^replica\/routes\/[^/]+$/.test(name);

/** Each route's shards, so that saving neither cuts up an unchanged route nor parses an unread one. */
const shardsOfRoutes = new WeakMap<Tree, Shards>();

/** Stops and outcomes are most of a route, and the list of routes needs few of them. */
function shardsOfRoute(name: string, doc: Tree): Shards {
  let shards = shardsOfRoutes.get(doc);
  if (!shards) {
    const { stops, outcomes, ...rest } = doc;
    shards = new Map([
      [name, rest],
      [`${name}/stops`, stops],
      [`${name}/outcomes`, outcomes],
    ]);
    shardsOfRoutes.set(doc, shards);
  }
  return shards;
}

/** A table's shard precedes those of its entries. */
export function toShards(tree: Tree, prefix = '', shards: Shards = new Map()): Shards {
  for (const [key, value] of Object.entries(tree)) {
    const name = prefix + key;
    if (SPLIT.has(name)) toShards(value as Tree, `${name}/`, shards.set(name, EMPTY_TABLE));
    else if (!isRoute(name)) shards.set(name, value);
    else shardsOfRoute(name, value as Tree).forEach((shard, part) => shards.set(part, shard));
  }
  return shards;
}

export function fromShards(shards: Map<string, SavedJson>): Tree {
  const root: Tree = {};
  for (const [name, saved] of shards) {
    const path = name.split('/');
    const key = path.pop() ?? name;
    const parent = path.reduce((tree, step) => tree[step] as Tree, root);
    const shardsOfParent = shardsOfRoutes.get(parent);
    if (shardsOfParent) {
      saved.requireWholeTable();
      shardsOfParent.set(name, saved);
      Object.defineProperty(parent, key, { enumerable: true, get: () => saved.read() });
    } else parent[key] = saved.read();
    if (isRoute(name)) shardsOfRoutes.set(parent[key] as Tree, new Map([[name, saved]]));
  }
  return root;
}
