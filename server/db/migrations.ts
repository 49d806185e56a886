import {
  type ColumnDefinitionBuilder,
  type CreateTableBuilder,
  type Kysely,
  type Migration,
  Migrator,
  sql,
  type SqlBool,
} from 'kysely';
import type { Dialect } from './driver';
import { newEpoch } from './ids';
import { importSteps } from './import-steps-migration';

type Column =
  'text' | 'text?' | 'whole' | 'whole?' | 'real' | 'real?' | 'bytes' | 'serial' | `${string}.id` | `${string}.id?`;

export function firstRelease(dialect: Dialect): Migration {
  const postgres = dialect === 'postgres';
  // Text sorts by its bytes on both databases, whatever the cluster's locale.
  const text = sql.raw(postgres ? 'text collate "C"' : 'text');
  const types = { whole: 'bigint', real: 'double precision', bytes: postgres ? 'bytea' : 'blob' } as const;

  function table(
    db: Kysely<unknown>,
    name: string,
    key: string[],
    columns: Record<string, Column>,
  ): CreateTableBuilder<string, string> {
    let builder: CreateTableBuilder<string, string> = db.schema.createTable(name);
    for (const [column, spec] of Object.entries(columns)) {
      const kind = spec.replace('?', '');
      const constrain = (definition: ColumnDefinitionBuilder): ColumnDefinitionBuilder => {
        const linked = kind.endsWith('.id') ? definition.references(kind) : definition;
        return spec.endsWith('?') ? linked : linked.notNull();
      };
      builder =
        kind === 'serial'
          ? builder.addColumn(column, postgres ? 'bigserial' : 'integer', (definition) => definition.primaryKey())
          : builder.addColumn(column, kind in types ? types[kind as keyof typeof types] : text, constrain);
    }
    return key.length > 0 ? builder.addPrimaryKeyConstraint(`${name}_key`, key) : builder;
  }

  return {
    async up(db: Kysely<unknown>): Promise<void> {
      const byKeyAlone = sql.raw(postgres ? '' : 'without rowid');
      const tables = [
        table(db, 'revisions', ['scope'], { scope: 'text', revision: 'whole' }).modifyEnd(byKeyAlone),
        table(db, 'users', ['id'], {
          id: 'text',
          phone: 'text',
          displayName: 'text',
          role: 'text',
          roleRequested: 'text?',
          siteIds: 'text',
          skills: 'text',
          available: 'whole',
          active: 'whole',
          pushToken: 'text?',
          createdAt: 'text',
        }).addUniqueConstraint('users_phone', ['phone']),
        table(db, 'sessions', ['tokenHash'], { tokenHash: 'text', userId: 'users.id', expiresAt: 'text' }),
        table(db, 'signInCodes', ['phone'], { phone: 'text', codeHash: 'text', tries: 'whole', expiresAt: 'text' }),
        table(db, 'rateLimits', ['key'], { key: 'text', hits: 'whole', expiresAt: 'text' }),
        table(db, 'sites', ['id'], {
          id: 'text',
          name: 'text',
          kind: 'text',
          lat: 'real',
          lng: 'real',
          addressText: 'text',
          archived: 'whole',
        }),
        table(db, 'locations', ['id'], {
          id: 'text',
          siteId: 'sites.id',
          code: 'text',
          codeKey: 'text',
          barcode: 'text',
          barcodeKey: 'text',
          pathOrder: 'whole',
          capacity: 'whole?',
          blocked: 'whole',
          archived: 'whole',
          revision: 'whole',
        }),
        table(db, 'items', ['id'], {
          id: 'text',
          sku: 'text',
          skuKey: 'text',
          name: 'text',
          barcode: 'text',
          barcodeKey: 'text',
          unit: 'text',
          searchKey: 'text',
          archived: 'whole',
          revision: 'whole',
        }),
        table(db, 'addresses', ['searchKey'], { searchKey: 'text', address: 'text', lat: 'real', lng: 'real' }),
        table(db, 'stockLevels', ['locationId', 'itemId'], {
          locationId: 'locations.id',
          itemId: 'items.id',
          siteId: 'text',
          qty: 'whole',
          updatedAt: 'text',
          revision: 'whole',
        })
          .addCheckConstraint('stockLevels_not_negative', sql`qty >= 0`)
          .modifyEnd(byKeyAlone),
        table(db, 'movements', [], {
          id: 'serial',
          siteId: 'text',
          kind: 'text',
          changeId: 'text?',
          itemId: 'text',
          fromLocationId: 'text?',
          toLocationId: 'text?',
          qty: 'whole',
          actorId: 'text',
          taskId: 'text?',
          typed: 'whole',
          flag: 'text?',
          note: 'text?',
          at: 'text',
          arrivedAt: 'text',
        }).addCheckConstraint('movements_positive', sql`qty > 0`),
        table(db, 'changes', ['id'], {
          id: 'text',
          userId: 'text',
          siteId: 'text?',
          fingerprint: 'text',
          outcome: 'text',
          code: 'text?',
          detail: 'text?',
          taskId: 'text?',
          lineId: 'text?',
          undoneBy: 'text?',
          at: 'text',
        }),
        table(db, 'cases', ['id'], {
          id: 'text',
          siteId: 'sites.id',
          kind: 'text',
          code: 'text?',
          what: 'text',
          why: 'text',
          workerId: 'text',
          taskId: 'text?',
          change: 'text',
          transfers: 'text',
          binIds: 'text',
          at: 'text',
          settleAction: 'text?',
          settleNote: 'text?',
          settledBy: 'text?',
          settledAt: 'text?',
        }),
        table(db, 'overrides', ['userId', 'scope'], { userId: 'text', scope: 'text', note: 'text', at: 'text' }),
        table(db, 'tasks', ['id'], {
          id: 'text',
          number: 'whole',
          siteId: 'sites.id',
          type: 'text',
          status: 'text',
          title: 'text',
          where: 'text',
          assigneeId: 'users.id?',
          createdBy: 'text',
          dueAt: 'text',
          version: 'whole',
          lineCount: 'whole',
          linesFinished: 'whole',
          customerName: 'text?',
          customerPhone: 'text?',
          destAddress: 'text?',
          destKey: 'text?',
          destLat: 'real?',
          destLng: 'real?',
          arrivedAt: 'text?',
          otp: 'text?',
          otpTries: 'whole',
          createdAt: 'text',
          updatedAt: 'text',
        }).addUniqueConstraint('tasks_number', ['siteId', 'number']),
        table(db, 'taskLines', ['id'], {
          id: 'text',
          taskId: 'tasks.id',
          siteId: 'text',
          position: 'whole',
          itemId: 'items.id?',
          packageBarcode: 'text?',
          fromLocationId: 'locations.id?',
          toLocationId: 'locations.id?',
          expectedQty: 'whole',
          doneQty: 'whole',
          shortReason: 'text?',
          state: 'text',
          claimedQty: 'whole',
          removed: 'whole',
          revision: 'whole',
        }),
        table(db, 'taskEvents', [], {
          id: 'serial',
          taskId: 'tasks.id',
          actorId: 'text',
          fromStatus: 'text?',
          toStatus: 'text',
          note: 'text?',
          flag: 'text?',
          overrideNote: 'text?',
          releasedId: 'text?',
          at: 'text',
        }),
        table(db, 'countEntries', ['id'], {
          id: 'text',
          siteId: 'text',
          taskId: 'tasks.id',
          locationId: 'locations.id',
          itemId: 'items.id',
          countedQty: 'whole',
          systemQty: 'whole',
          state: 'text',
          countedBy: 'text',
          countedAt: 'text',
          phoneAt: 'text',
        }),
        table(db, 'proofs', ['id'], {
          id: 'text',
          taskId: 'tasks.id',
          kind: 'text',
          value: 'text',
          lat: 'real?',
          lng: 'real?',
          flag: 'text?',
          capturedAt: 'text',
        }),
        table(db, 'photos', ['id'], {
          id: 'text',
          taskId: 'tasks.id',
          uploadedBy: 'text',
          createdAt: 'text',
          bytes: 'bytes',
        }),
        table(db, 'pings', ['taskId'], { taskId: 'tasks.id', userId: 'text', lat: 'real', lng: 'real', at: 'text' }),
      ];
      for (const each of tables) await each.execute();

      const index = (name: string, ...columns: string[]): ReturnType<typeof db.schema.createIndex> =>
        db.schema
          .createIndex([name, ...columns].join('_'))
          .on(name)
          .columns(columns);
      // An archived record frees its codes.
      const inUse = sql<SqlBool>`archived = 0`;
      const indexes = [
        index('locations', 'siteId', 'codeKey').unique().where(inUse),
        index('locations', 'barcodeKey', 'siteId').unique().where(inUse),
        index('locations', 'siteId', 'pathOrder', 'codeKey'),
        index('locations', 'siteId', 'revision'),
        index('items', 'skuKey').unique().where(inUse),
        index('items', 'barcodeKey').unique().where(inUse),
        index('items', 'revision'),
        index('stockLevels', 'siteId', 'revision'),
        index('stockLevels', 'itemId'),
        index('movements', 'siteId', 'at'),
        index('movements', 'fromLocationId', 'at'),
        index('movements', 'toLocationId', 'at'),
        index('movements', 'itemId', 'at'),
        index('movements', 'actorId', 'at'),
        index('cases', 'siteId', 'settledAt', 'at'),
        index('cases', 'workerId', 'at'),
        index('tasks', 'siteId', 'status', 'dueAt'),
        index('tasks', 'assigneeId', 'status', 'updatedAt'),
        index('taskLines', 'taskId'),
        index('taskLines', 'siteId', 'revision'),
        index('taskEvents', 'taskId'),
        index('taskEvents', 'releasedId', 'at'),
        index('countEntries', 'taskId'),
        index('countEntries', 'locationId', 'countedAt'),
        index('countEntries', 'siteId', 'countedAt'),
        index('countEntries', 'siteId', 'state'),
        index('proofs', 'taskId'),
        index('photos', 'taskId'),
      ];
      for (const each of indexes) await each.execute();
      await sql`insert into revisions (scope, revision) values ('epoch', ${newEpoch()}), ('catalog', 0)`.execute(db);
    },
  };
}

/** A released migration never changes; a new format is a new entry. */
export async function migrate<Schema>(db: Kysely<Schema>, dialect: Dialect): Promise<void> {
  const migrations = { '001-first-release': firstRelease(dialect), '002-import-steps': importSteps(dialect) };
  const { error } = await new Migrator({ db, provider: { getMigrations: async () => migrations } }).migrateToLatest();
  if (error) throw error;
}
