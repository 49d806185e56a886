import { catalogApi } from '@fieldops/domain/api/catalog';
import type { Answer } from '@fieldops/domain/api/endpoint';
import { plural } from '@fieldops/domain/words';
import type { PickerOption } from '@/components/search-picker';
import { ask } from '@/stores/session';

export type CatalogKind = 'item' | 'location';
export const CATALOG_LISTS = { item: catalogApi.items, location: catalogApi.locations } as const;
type CatalogPage = Answer<typeof catalogApi.items> | Answer<typeof catalogApi.locations>;

const NOUNS: Record<CatalogKind, string> = { item: 'an item', location: 'a bin' };

export function catalogOptions(page: CatalogPage): PickerOption[] {
  if ('items' in page)
    return page.items.map(({ id, name, sku, units }) => ({ id, title: name, detail: `${sku} · ${units} on hand` }));
  return page.locations.map(({ id, code, units, blocked }) => ({
    id,
    title: code,
    detail: plural(units, 'unit') + (blocked ? ' · Blocked' : ''),
  }));
}

export async function resolveScan(kind: CatalogKind, siteId: string, code: string): Promise<PickerOption> {
  const { kind: found, id, name, qty } = await ask(catalogApi.scan, { body: { siteId, code } });
  if (found === 'unknown' || !id || !name)
    throw new Error(`That is not the code of ${NOUNS[kind]} here. Choose from the list.`);
  if (found !== kind) throw new Error(`That is ${NOUNS[found]}. Scan ${NOUNS[kind]}.`);
  return { id, title: name, qty };
}
