import { catalogApi } from '@fieldops/domain/api/catalog';
import type { Item, Location } from '@fieldops/domain/catalog';
import { DAY_MS } from '@fieldops/domain/limits';
import type { User } from '@fieldops/domain/people';
import type { Transfer } from '@fieldops/domain/stock/transfers';
import { startSession } from '../server/auth/sessions';
import { iso } from '../server/db/time';
import { createUser } from '../server/people/users';
import { postEntries } from '../server/stock/ledger';
import type { Backend } from './backend';
import type { Dice } from './dice';

export const HERE = { lat: 52.37, lng: 4.89 };

export interface Depot {
  id: string;
  bins: Location[];
}

/** One phone, and the people who take turns on it. */
export interface Desk {
  name: string;
  /** Only this person on this phone moves their tracer, so its right level on screen is always known. */
  users: { person: User; tracer: Item }[];
}

export interface Premises {
  adminToken: string;
  depots: Depot[];
  items: Item[];
  people: User[];
  desks: Desk[];
  /** Tracers only ever move along this way. */
  track: { siteId: string; fromLocationId: string; toLocationId: string };
  opening: Transfer[];
  /** Names for the server's random ids. */
  names: Map<string, string>;
}

async function inTurn<Each>(count: number, make: (number: number) => Promise<Each>): Promise<Each[]> {
  const made: Each[] = [];
  for (let number = 1; number <= count; number++) made.push(await make(number));
  return made;
}

/** Two small sites with little stock, so that workers keep getting in each other's way. */
export async function openPremises(backend: Backend, dice: Dice, phones: number): Promise<Premises> {
  const { store } = backend;
  const admin = await createUser(store.db, { phone: '+12025550100', displayName: 'Admin', role: 'admin' });
  const { token: adminToken } = await startSession(store.db, admin);
  const addItem = (sku: string): Promise<Item> =>
    backend.demand(adminToken, catalogApi.createItem, { body: { sku, name: sku } });
  const addBin = (siteId: string, code: string, capacity: number | null = null): Promise<Location> =>
    backend.demand(adminToken, catalogApi.createLocation, { body: { siteId, code, capacity } });

  const items = await inTurn(3, (number) => addItem(`ITEM-${number}`));
  const depots = await inTurn(2, async (site) => {
    const body = { name: `Site ${site}`, kind: 'warehouse', addressText: '', ...HERE } as const;
    const { id } = await backend.demand(adminToken, catalogApi.createSite, { body });
    return { id, bins: await inTurn(6, (bin) => addBin(id, `S${site}-${bin}`, bin === 1 ? 40 : null)) };
  });
  const people = await inTurn(phones + 2, (number) =>
    createUser(store.db, {
      phone: `+1303555${1000 + number}`,
      displayName: `Worker ${number}`,
      siteIds: depots.map(({ id }) => id),
      skills: ['warehouse', 'delivery'],
    }),
  );
  const desks = await inTurn(phones, async (number): Promise<Desk> => {
    const users: Desk['users'] = [];
    for (const person of people.slice(number - 1, number + 2))
      users.push({ person, tracer: await addItem(`TRACER-${number}-${users.length + 1}`) });
    return { name: `Phone ${number}`, users };
  });
  const siteId = dice.pick(depots).id;
  const [start, end] = [await addBin(siteId, 'TRACK-START'), await addBin(siteId, 'TRACK-END')];

  const tracers = desks.flatMap(({ users }) => users.map(({ tracer }) => tracer));
  const opening: Transfer[] = [];
  const origin = { kind: 'opening', actorId: admin.id, at: iso(Date.now() - DAY_MS) } as const;
  const stock = async (bin: Location, goods: Item[], qty: () => number): Promise<void> => {
    const loads = goods.map(({ id }) => ({ itemId: id, qty: qty(), fromLocationId: null, toLocationId: bin.id }));
    opening.push(...loads);
    const entries = loads.map((load) => ({ ...load, ...origin }));
    await store.write((tx) => postEntries(tx, bin.siteId, entries));
  };
  const bins = depots.flatMap((depot) => depot.bins);
  for (const bin of bins) await stock(bin, items, () => dice.between(1, 12));
  await stock(start, tracers, () => 90_000);

  const names = new Map([
    ...[...bins, start, end].map(({ id, code }) => [id, code] as const),
    ...[...items, ...tracers].map(({ id, sku }) => [id, sku] as const),
  ]);
  const track = { siteId, fromLocationId: start.id, toLocationId: end.id };
  return { adminToken, depots, items, people, desks, track, opening, names };
}
