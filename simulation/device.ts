import assert from 'node:assert/strict';
import { MINUTE_MS, POLL_INTERVAL_MS } from '@fieldops/domain/limits';
import { Phone, type PhoneState } from '../mobile/stores/phone';
import { digest, startSession } from '../server/auth/sessions';
import { iso } from '../server/db/time';
import { Disk } from './disk';
import type { Happening } from './journal';
import { Network } from './network';
import type { Desk } from './premises';
import type { Host } from './scheduler';
import { Seat } from './seat';
import type { World } from './world';

const HOUR_MS = 60 * MINUTE_MS;
/** Nobody works on two phones within minutes of each other. */
export const HANDOVER_MS = 4 * MINUTE_MS;

/** The app, open for one person. */
export interface App {
  host: Host;
  seat: Seat;
  phone: Phone;
  state: PhoneState;
}

/** One phone: its storage, its signal, its clock, and the app's real engine, started as the app starts it. */
export class Device {
  readonly name: string;
  readonly seats: Seat[];
  readonly disk: Disk;
  readonly network: Network;
  /** Undefined while it starts, and while nobody is signed in. */
  app?: App;
  session?: { seat: Seat; token: string };
  /** Who is working with it, signed in or not. */
  holder?: Seat;
  private host: Host = { alive: false, skewMs: 0 };
  private skewMs = 0;
  private closing: Promise<unknown> = Promise.resolve();

  constructor(
    private readonly world: World,
    { name, users }: Desk,
    private readonly work: (device: Device, app: App) => Promise<void>,
  ) {
    this.name = name;
    this.seats = users.map(({ person, tracer }) => new Seat(world, `${person.displayName} on ${name}`, person, tracer));
    this.disk = new Disk(world, name, (cause) => this.restart(cause));
    this.network = new Network(world, name, (cause) => this.restart(cause));
    this.setClock();
    this.boot();
  }

  setClock(): void {
    const { dice, journal } = this.world;
    const wrong = dice.chance(0.7);
    this.skewMs = wrong ? dice.pick([-1, 1]) * dice.between(HOUR_MS, 14 * HOUR_MS) : 0;
    if (wrong) journal.count('clock set hours wrong', `${this.name} ${this.skewMs}`);
  }

  private boot(): void {
    const skew = (): number => this.skewMs;
    this.host = {
      alive: true,
      get skewMs() {
        return skew();
      },
    };
    this.closing = Promise.resolve();
    this.resume(this.world.dice.between(200, 5000));
  }

  private restart(cause: Happening): void {
    this.world.journal.count(cause, this.name);
    this.host.alive = false;
    this.app = undefined;
    this.boot();
  }

  /** Not for a phone's own event: it waits for the server. */
  async signIn(seat: Seat): Promise<void> {
    const { backend, book, journal } = this.world;
    const { token } = await startSession(backend.store.db, seat.person);
    book.bearers.set(token, seat.person.id);
    journal.note(`${seat.name} signs in`);
    this.session = { seat, token };
    this.resume(1);
  }

  async expireToken(): Promise<void> {
    const { db } = this.world.backend.store;
    const tokenHash = digest(this.session?.token ?? '');
    await db.updateTable('sessions').set({ expiresAt: iso() }).where('tokenHash', '=', tokenHash).execute();
  }

  signOut(): void {
    const { app, host } = this;
    [this.session, this.app] = [undefined, undefined];
    if (!app) return;
    const close = async (): Promise<void> => {
      await Promise.allSettled([app.phone.close()]);
      assert.ok(!this.disk.records.has(`mirror/${app.seat.person.id}`), `${app.seat.name} left a copy of the site`);
    };
    this.world.scheduler.onPhone(host, 0, () => (this.closing = close()));
  }

  private resume(afterMs: number): void {
    const { session, host, world } = this;
    const { scheduler, dice } = world;
    if (!session) return;
    const { seat, token } = session;
    scheduler.onPhone(host, afterMs, async () => {
      await this.closing;
      const phone = new Phone({
        userId: seat.person.id,
        call: this.network.connect(host, token),
        ...this.disk.shelvesFor(host),
        newId: () => dice.uuid(),
        show: (state) => {
          app.state = state;
          try {
            seat.check(state);
          } catch (error) {
            scheduler.fail(error);
          }
        },
        onPulled: () => undefined,
        onSignedOut: () => {
          if (this.app !== app) return;
          world.journal.count('token expired', seat.name);
          this.signOut();
        },
      });
      const app: App = { host, seat, phone, state: { entries: [] } };
      await phone.load();
      if (this.session !== session) return;
      this.app = app;
      await Promise.all([this.poll(app), this.work(this, app)]);
    });
  }

  /** Stands for the socket and its fallback, which only ever ask for a sync. */
  private async poll(app: App): Promise<void> {
    while (this.app === app) {
      void app.phone.sync();
      await this.pause(app, this.world.dice.between(POLL_INTERVAL_MS, 12 * POLL_INTERVAL_MS));
    }
  }

  pause({ host }: App, ms: number): Promise<void> {
    return new Promise((resolve) => this.world.scheduler.onPhone(host, ms, resolve));
  }
}
