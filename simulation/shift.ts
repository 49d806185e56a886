import assert from 'node:assert/strict';
import { DAY_MS, MINUTE_MS } from '@fieldops/domain/limits';
import { auditPhone, auditServer } from './audit';
import { LONGEST_DELAY_MS } from './book';
import { type App, Device, HANDOVER_MS } from './device';
import { Office } from './office';
import type { Seat } from './seat';
import { Worker } from './worker';
import { CALM, drawWeather, type World } from './world';

const TICK_MS = 2000;
const TIME_TO_RECOVER_MS = 10 * MINUTE_MS;

/** Rounds of work under faults. After each, the faults stop, everything must recover, and all is audited. */
export class Shift {
  private readonly devices: Device[];
  private readonly office: Office;
  /** When each person or phone is free again, after a handover. */
  private readonly freeAt = new Map<string, number>();
  private target = 0;

  constructor(private readonly world: World) {
    this.devices = world.premises.desks.map((desk) => new Device(world, desk, (device, app) => this.work(device, app)));
    this.office = new Office(world, () => this.devices.flatMap(({ holder }) => holder?.person.id ?? []));
  }

  private get busy(): boolean {
    return (this.world.journal.tally['change saved'] ?? 0) < this.target;
  }

  /** Scans come in bursts, with walks between them. */
  private async work(device: Device, app: App): Promise<void> {
    const { dice } = this.world;
    const worker = new Worker(this.world, app);
    while (device.app === app) {
      if (this.busy) await worker.act();
      await device.pause(app, dice.between(1, dice.chance(this.world.weather.walk) ? 20_000 : 60));
    }
  }

  private async tick(): Promise<void> {
    if (!this.busy) return;
    for (const device of this.devices) await this.attendTo(device);
    if (this.world.dice.chance(0.6)) await this.office.act();
    this.world.scheduler.after(TICK_MS, () => this.tick());
  }

  private async attendTo(device: Device): Promise<void> {
    const { dice, journal, scheduler, weather, clocksJump } = this.world;
    const { now } = scheduler;
    if (!device.holder) {
      const isFree = (name: string): boolean => (this.freeAt.get(name) ?? 0) <= now;
      const free = device.seats.filter(
        ({ person }) => isFree(person.id) && !this.devices.some(({ holder }) => holder?.person === person),
      );
      if (free.length > 0) device.holder = dice.pick(free);
    }
    const { holder, app } = device;
    if (holder && !device.session) return dice.chance(0.3) ? device.signIn(holder) : undefined;
    if (!holder || !app) return;

    const spell = (share: number): boolean => dice.chance(weather.spell * share);
    if (spell(1.5)) {
      device.network.offlineUntil = now + dice.between(5000, 2 * MINUTE_MS);
      journal.count('signal lost', device.name);
    }
    if (spell(0.5)) device.disk.fullUntil = now + dice.between(1000, 40_000);
    if (spell(0.5)) await device.expireToken();
    if (clocksJump && spell(0.5)) device.setClock();
    const waiting = app.state.entries.filter(({ state }) => state === 'waiting');
    if (waiting.length > 0 && spell(1.5))
      device.network.poison = { changeId: dice.pick(waiting).change.id, until: now + dice.between(5000, 90_000) };
    if (spell(0.6)) {
      if (waiting.length > 0) journal.count('phone handed over with changes waiting', holder.name);
      this.release(device);
    }
  }

  private release(device: Device): void {
    if (device.holder) this.freeAt.set(device.holder.person.id, this.world.scheduler.now + HANDOVER_MS);
    device.holder = undefined;
    device.signOut();
  }

  /** Signs the person in, if need be, and waits until the phone has nothing left to send. */
  private async drain(device: Device, seat: Seat): Promise<App> {
    const { scheduler } = this.world;
    const deadline = scheduler.now + TIME_TO_RECOVER_MS;
    for (;;) {
      assert.ok(scheduler.now < deadline, `${seat.name} did not recover once the faults had stopped`);
      if (!device.session) await device.signIn(seat);
      const { app } = device;
      let synced = false;
      if (app) {
        scheduler.onPhone(app.host, 0, async () => {
          app.phone.retryParked();
          await app.phone.sync();
          synced = true;
        });
      }
      await scheduler.runUntil(() => synced || device.app !== app, TIME_TO_RECOVER_MS);
      const done = app?.state.entries.every(({ state }) => state === 'refused') && !app.state.trouble;
      if (synced && app && done && device.app === app) return app;
    }
  }

  async round(changes: number): Promise<void> {
    const { world, devices } = this;
    const { scheduler } = world;
    this.target = (world.journal.tally['change saved'] ?? 0) + changes;
    world.weather = drawWeather(world.dice);
    scheduler.after(0, () => this.tick());
    assert.ok(await scheduler.runUntil(() => !this.busy, DAY_MS), 'Work came to a halt');

    world.weather = CALM;
    for (const { network, disk } of devices) [network.offlineUntil, network.poison, disk.fullUntil] = [0, undefined, 0];
    await scheduler.runUntil(() => false, LONGEST_DELAY_MS + TICK_MS);
    for (const device of devices) if (device.holder) await this.drain(device, device.holder);
    await auditServer(world);
    for (const device of devices) if (device.holder) await auditPhone(world, await this.drain(device, device.holder));
  }

  /** Whoever left changes on a phone comes back for them. */
  async close(): Promise<void> {
    for (const device of this.devices) this.release(device);
    for (const device of this.devices) {
      for (const seat of device.seats.filter(({ open }) => open.size > 0)) {
        await auditPhone(this.world, await this.drain(device, seat));
        device.signOut();
      }
    }
    await auditServer(this.world);
  }
}
