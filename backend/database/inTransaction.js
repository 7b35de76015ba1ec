// Runs work with a context whose database is one transaction; an open one is joined.
export const inTransaction = (ctx, work) => ctx.db.transaction((db) => work({ ...ctx, db }));
