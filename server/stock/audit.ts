import { sql } from 'kysely';
import type { Db } from '../db/tables';

export interface Discrepancy {
  site: string;
  bin: string;
  sku: string;
  level: number;
  ledger: number;
}

/** Every level that differs from the sum of its ledger. One statement, so it is sound while the server runs. */
export async function findDiscrepancies(db: Db): Promise<Discrepancy[]> {
  const { rows } = await sql<Discrepancy>`
    select sites.name as site, locations.code as bin, items.sku, totals.level, totals.ledger
    from (
      select "locationId", "itemId", sum(level) as level, sum(ledger) as ledger
      from (
        select "locationId", "itemId", qty as level, 0 as ledger from "stockLevels"
        union all select "toLocationId", "itemId", 0, qty from movements where "toLocationId" is not null
        union all select "fromLocationId", "itemId", 0, -qty from movements where "fromLocationId" is not null
      ) as parts
      group by "locationId", "itemId"
      having sum(level) <> sum(ledger)
    ) as totals
    left join locations on locations.id = totals."locationId"
    left join sites on sites.id = locations."siteId"
    left join items on items.id = totals."itemId"
    order by site, bin, sku`.execute(db);
  return rows;
}
