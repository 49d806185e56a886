import type { Problem } from '@fieldops/domain/api/endpoint';
import { filesApi, type ImportSummary } from '@fieldops/domain/api/files';
import type { ExportKind, ImportKind } from '@fieldops/domain/imports/kinds';
import { parse } from 'csv-parse/sync';
import { expect } from 'vitest';
import type { TestServer } from '../../testing/server';
import { Warehouse } from '../../testing/warehouse';

type File = string | Buffer;

/** An admin who loads files into a site of its own. */
export class Office {
  private constructor(readonly w: Warehouse) {}

  static async open(server: TestServer): Promise<Office> {
    return new Office(await Warehouse.open(server));
  }

  private input(kind: ImportKind, file: File, query: object = {}) {
    return { id: kind, query: { siteId: this.w.site.id, ...query }, body: Buffer.from(file) };
  }

  load(kind: ImportKind, file: File, query?: object): Promise<ImportSummary> {
    return this.w.admin.call(filesApi.import, this.input(kind, file, query));
  }

  refused(kind: ImportKind, file: File, query?: object): Promise<Problem> {
    return this.w.admin.refused(filesApi.import, this.input(kind, file, query));
  }

  /** Each error of the 422, as "row column: cause". */
  async errors(kind: ImportKind, file: File): Promise<string[]> {
    const { status, errors = [] } = await this.refused(kind, file);
    expect(status).toBe(422);
    return errors.map(({ row, column, cause }) => `${row} ${column}: ${cause}`);
  }

  async exported(kind: ExportKind): Promise<Buffer> {
    const response = await this.w.supervisor.send(filesApi.export, { id: kind, ...this.w.query });
    expect(response.statusCode).toBe(200);
    return response.rawPayload;
  }

  /** The exported rows whose first cell starts so. */
  async rows(kind: ExportKind, prefix: string = ''): Promise<string[][]> {
    return parse(await this.exported(kind), { bom: true, from: 2 }).filter(([first]) => first?.startsWith(prefix));
  }
}
