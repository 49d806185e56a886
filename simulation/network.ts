import { deliveryApi } from '@fieldops/domain/api/delivery';
import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { syncApi } from '@fieldops/domain/api/sync';
import type { Change, Outcome } from '@fieldops/domain/changes/change';
import { FILE_TIMEOUT_MS, REQUEST_TIMEOUT_MS } from '@fieldops/domain/limits';
import { type Call, CallError, type CallInput } from '../mobile/services/api';
import { LONGEST_DELAY_MS } from './book';
import type { Happening } from './journal';
import type { Host } from './scheduler';
import type { World } from './world';

interface Request {
  token: string;
  spec: Endpoint;
  input?: CallInput<Endpoint>;
}

type Push = { sentAt: string; changes: Change[] };

/** The way between one phone and the server. */
export class Network {
  offlineUntil = 0;
  /** A proxy answers 500 to any request that carries this change. */
  poison?: { changeId: string; until: number };

  constructor(
    private readonly world: World,
    private readonly name: string,
    private readonly restart: (cause: Happening) => void,
  ) {}

  connect(host: Host, token: string): Call {
    const call = (spec: Endpoint, input?: CallInput<Endpoint>): Promise<unknown> =>
      new Promise((resolve, reject) =>
        this.send(host, { token, spec, input }, (answer) => (answer instanceof CallError ? reject : resolve)(answer)),
      );
    return call as Call;
  }

  private strikes(fault: Happening): boolean {
    const struck = this.world.dice.chance(this.world.weather.network);
    if (struck) this.world.journal.count(fault, this.name);
    return struck;
  }

  private travelTime(fault: Happening): number {
    return this.world.dice.between(5, this.strikes(fault) ? LONGEST_DELAY_MS : 150);
  }

  private send(host: Host, request: Request, hear: (answer: unknown) => void): void {
    const { scheduler, journal, dice } = this.world;
    const unreachable = new CallError(0, 'unreachable', 'The server cannot be reached.');
    if (scheduler.now < this.offlineUntil) return void scheduler.onPhone(host, 50, () => hear(unreachable));

    const givesUpAt = scheduler.now + (request.spec.upload ? FILE_TIMEOUT_MS : REQUEST_TIMEOUT_MS);
    const giveUp = (): void =>
      void scheduler.onPhone(host, Math.max(0, givesUpAt - scheduler.now), () => hear(unreachable));
    const arrive = (): Promise<unknown> => {
      if (!host.alive) journal.count('request arrived after its phone restarted', this.name);
      else if (scheduler.now >= givesUpAt) journal.count('request arrived after its phone gave up', this.name);
      return this.serve(request);
    };
    if (dice.chance(this.world.weather.restart * 2))
      scheduler.onPhone(host, dice.between(0, 200), () => this.restart('restart during a request'));
    if (this.strikes('request lost')) return giveUp();
    if (this.strikes('request repeated')) scheduler.after(dice.between(5, LONGEST_DELAY_MS), arrive);

    const outwardMs = this.travelTime('request delayed');
    const tooLate = scheduler.now + outwardMs >= givesUpAt;
    if (tooLate) giveUp();
    scheduler.after(outwardMs, async () => {
      const answer = await arrive();
      if (tooLate) return;
      const backMs = this.strikes('answer lost') ? Infinity : this.travelTime('answer delayed');
      if (scheduler.now + backMs >= givesUpAt) giveUp();
      else scheduler.onPhone(host, backMs, () => hear(answer));
    });
  }

  /** The book hears every answer as the server gives it, whether or not the phone does. */
  private async serve({ token, spec, input }: Request): Promise<unknown> {
    const { backend, book, journal, scheduler } = this.world;
    const push = spec === syncApi.push ? (input?.body as Push | undefined) : undefined;
    const { poison } = this;
    if (poison && scheduler.now < poison.until && push?.changes.some(({ id }) => id === poison.changeId)) {
      journal.count('server failed on a change', this.name);
      return new CallError(500, 'server_error', 'The server failed on this request.');
    }
    if (this.strikes('server unavailable')) return new CallError(503, 'unavailable', 'The server is unavailable.');

    const answer: unknown = await backend.ask(token, spec, input);
    journal.note(`${this.name} ${spec.path} ${answer instanceof CallError ? answer.code : 'answered'}`);
    if (answer instanceof CallError) return answer;
    if (spec === deliveryApi.uploadPhoto) journal.count('photo uploaded', this.name);
    if (push) await book.hear(token, push.sentAt, push.changes, (answer as { results: Outcome[] }).results);
    return answer;
  }
}
