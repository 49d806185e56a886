import { type CompiledQuery, type DatabaseConnection, DummyDriver, Kysely } from 'kysely';
import type { Db } from './tables';

/** A handle on the same transaction, which waits for `before` ahead of each statement. */
export function interposed(db: Db, before: (query: CompiledQuery) => Promise<void>): Db {
  const executor = db.getExecutor();
  const connection: DatabaseConnection = {
    async executeQuery<Row>(query: CompiledQuery) {
      await before(query);
      return executor.executeQuery<Row>(query as CompiledQuery<Row>);
    },
    streamQuery() {
      throw new Error('A write does not stream');
    },
  };
  return new Kysely({
    dialect: {
      createAdapter: () => executor.adapter,
      createQueryCompiler: () => executor,
      createIntrospector: () => db.introspection,
      createDriver: () => Object.assign(new DummyDriver(), { acquireConnection: async () => connection }),
    },
  });
}
