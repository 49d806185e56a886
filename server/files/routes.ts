import { filesApi } from '@fieldops/domain/api/files';
import { columnNames, type ExportKind, type ImportKind, needsSite } from '@fieldops/domain/imports/kinds';
import { canReadCatalog, type User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import type { FastifyReply } from 'fastify';
import { siteById } from '../catalog/sites';
import type { Store } from '../db/store';
import type { Route } from '../http/router';
import { requireSite } from '../people/users';
import { csvHeader, exportCsv } from './exports';
import { importFile } from './imports';
import { readSetup } from './setup';
import { oneAtATime } from './steps';

function offerAs(reply: FastifyReply, name: string): void {
  void reply.header('content-disposition', `attachment; filename="${name}.csv"`);
}

export function fileRoutes(route: Route, store: Store): void {
  async function checkedSite(user: User, kind: ImportKind | ExportKind, siteId: string | undefined): Promise<string> {
    if (siteId === undefined) {
      if (needsSite(kind)) throw refusal('invalid', `siteId: Name the site that the ${kind} file is for`);
      if (!canReadCatalog(user)) throw refusal('not_allowed');
      return '';
    }
    requireSite(user, siteId);
    return (await siteById(store.db, siteId)).id;
  }

  route(filesApi.import, async ({ user, params: { kind }, query, body: bytes, request: { headers } }) => {
    if (/^multipart\//i.test(headers['content-type'] ?? '')) {
      throw refusal('bad_file', "Send the file's bytes as the body, not in a form. With curl, use --data-binary.");
    }
    const { siteId, preview = false } = query;
    const request = { kind, bytes, preview, actorId: user.id, siteId: await checkedSite(user, kind, siteId) };
    return oneAtATime(store, () => importFile(store, request));
  });

  route(filesApi.template, async ({ params: { kind }, reply }) => {
    offerAs(reply, `${kind}-template`);
    return csvHeader(columnNames(kind));
  });

  route(filesApi.export, async ({ user, params: { kind }, query, reply }) => {
    const siteId = await checkedSite(user, kind, query.siteId);
    offerAs(reply, kind);
    return exportCsv(kind, { store, user, siteId });
  });

  route(filesApi.setup, () => readSetup(store.db));
}
