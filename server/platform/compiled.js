// Building a query with Kysely takes longer than running most of ours, so the busiest are built once.

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => new Slot(name) });

/**
 * `build(db, values, ...shape)` may put each of `values` in the query, but never look at one.
 * Whatever changes the SQL itself goes in `shape`. The result is `(ctx, values, ...shape)`,
 * which gives the rows.
 */
export function compiled(build) {
  const queries = new Map();
  return async (ctx, values, ...shape) => {
    const key = `${Boolean(ctx.pool)} ${shape.join(" ")}`;
    if (!queries.has(key)) queries.set(key, build(ctx.db, slots, ...shape).compile());
    const query = queries.get(key);
    const parameters = query.parameters.map((given) =>
      given instanceof Slot ? values[given.name] : given,
    );
    return (await ctx.db.executeQuery({ ...query, parameters })).rows;
  };
}

const insertUnlessTaken = compiled((db, values, table, unique, ...columns) =>
  db
    .insertInto(table)
    .values(Object.fromEntries(columns.map((column) => [column, values[column]])))
    .$if(Boolean(unique), (insert) =>
      insert.onConflict((clash) => clash.columns(unique).doNothing()).returning(unique),
    ),
);

/** Inserts a row that has no undefined values. */
export const insertRow = (ctx, table, row) =>
  insertUnlessTaken(ctx, row, table, null, ...Object.keys(row));

/** Inserts it unless a row with the same `unique` columns is there, and says whether it did. */
export const insertIfNew = async (ctx, table, row, unique) =>
  (await insertUnlessTaken(ctx, row, table, unique, ...Object.keys(row))).length > 0;
