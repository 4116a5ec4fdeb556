// Items by id, never changed in place. They are spread over many small objects,
// so that an edit copies the few that it touches and not the whole board.

const SHARDS = 256;

export const EMPTY_TABLE = Array(SHARDS).fill({});

function shardOf(id) {
  let hash = 0;
  for (let i = Math.max(0, id.length - 6); i < id.length; i++) {
    hash = (hash * 31 + id.charCodeAt(i)) % SHARDS;
  }
  return hash;
}

export const itemIn = (table, id) => table[shardOf(id)][id];

export const itemsIn = (table) =>
  table.flatMap((shard) => Object.values(shard));

export function applyStep(table, {before, after}) {
  const next = [...table];
  const copyOf = (id) => {
    const shard = shardOf(id);
    if (next[shard] === table[shard]) next[shard] = {...table[shard]};
    return next[shard];
  };
  for (const {id} of before) delete copyOf(id)[id];
  for (const item of after) copyOf(item.id)[item.id] = item;
  return next;
}
