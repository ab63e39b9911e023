import type { DatabaseContext } from './Database';

/**
 * Returns a service that runs `operation` in a transaction, or in the one that its caller has open.
 * Call this at module level. All queries share one connection, so a query on a context from an enclosing scope
 * would wait for the transaction that is waiting for it.
 */
export function defineTransaction<Context extends DatabaseContext, Arguments extends unknown[], Result>(
  operation: (context: Context, ...serviceArguments: Arguments) => Promise<Result>,
): typeof operation {
  return (context, ...serviceArguments) => {
    if (context.database.isTransaction) return operation(context, ...serviceArguments);
    return context.database
      .transaction()
      .execute((database) => operation({ ...context, database }, ...serviceArguments));
  };
}
