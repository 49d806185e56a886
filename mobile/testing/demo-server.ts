import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { type IncomingMessage, request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { text } from 'node:stream/consumers';
import { demoApi } from '@fieldops/domain/api/demo';
import type { Session } from '@fieldops/domain/api/people';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { isLive } from '@fieldops/domain/tasks/states';
import type { Task, TaskType } from '@fieldops/domain/tasks/task';
import { jest } from '@jest/globals';
import { act } from '@testing-library/react-native';
import axios, { AxiosError, type AxiosResponse, type InternalAxiosRequestConfig } from 'axios';
import { type Call, connectTo } from '@/services/api';

const ROOT = join(__dirname, '../..');
const LONGEST_STEP_MS = 1000;

/** The real server with its sample data, for the screens under jest-expo. The socket never opens, so the app polls. */
export class DemoServer {
  reachable = true;
  /** The paths called, in order. */
  readonly calls: string[] = [];
  private readonly assignedIds: string[] = [];
  private readonly underWay = new Set<Promise<unknown>>();

  private constructor(
    readonly url: string,
    readonly stop: () => Promise<void>,
  ) {
    axios.defaults.adapter = (config) => {
      const answer = this.send(config).finally(() => this.underWay.delete(answer));
      this.underWay.add(answer);
      return answer;
    };
    Object.assign(globalThis, {
      WebSocket: class {
        close(): void {}
      },
    });
  }

  static async start(): Promise<DemoServer> {
    const dataDir = await mkdtemp(join(tmpdir(), 'fieldops-native-'));
    // Nothing is inherited, so a developer's DATABASE_URL or webhook is never used.
    const child = spawn(process.execPath, ['--import', 'tsx', 'server/cli/main.ts', 'demo'], {
      cwd: ROOT,
      env: { PORT: '0', DATA_DIR: dataDir, NODE_ENV: 'test' },
      stdio: ['ignore', 'pipe', 'inherit'],
    });
    const exited = once(child, 'exit');
    const [greeting] = await Promise.race([once(child.stdout, 'data'), exited]);
    const url = /http:\S+/.exec(String(greeting))?.[0];
    if (!url) throw new Error('The demo server did not start');
    return new DemoServer(url, async () => {
      child.kill();
      await exited;
      await rm(dataDir, { recursive: true, force: true });
    });
  }

  /** jest-expo has no network of its own. */
  private async send(config: InternalAxiosRequestConfig): Promise<AxiosResponse> {
    this.calls.push(config.url ?? '');
    if (!this.reachable) throw new Error('Network Error');
    const headers = config.headers.toJSON(true) as Record<string, string>;
    if (config.data === undefined) delete headers['Content-Type'];
    const outgoing = request(axios.getUri(config), { method: config.method, headers, agent: false }).end(config.data);
    const [incoming] = (await once(outgoing, 'response')) as [IncomingMessage];
    const { statusCode: status = 0, statusMessage: statusText = '' } = incoming;
    const response = {
      status,
      statusText,
      headers: incoming.headers as Record<string, string>,
      config,
      data: await text(incoming),
    };
    if (status >= 400) throw new AxiosError(statusText, undefined, config, undefined, response);
    return response;
  }

  /** Lets fake time pass, and every call that it starts be answered. */
  async wait(ms = 400): Promise<void> {
    const step = Math.min(LONGEST_STEP_MS, ms / 4);
    for (let passed = 0; passed < ms; passed += step)
      await act(async () => {
        await jest.advanceTimersByTimeAsync(step);
        while (this.underWay.size > 0) {
          await Promise.allSettled(this.underWay);
          await jest.advanceTimersByTimeAsync(0);
        }
      });
  }

  async signIn(name: string): Promise<Session & { call: Call }> {
    const stranger = connectTo(this.url);
    const { people } = await stranger(demoApi.people);
    const userId = people.find(({ displayName }) => displayName === name)?.id ?? '';
    const session = await stranger(demoApi.signIn, { body: { userId } });
    return { ...session, call: connectTo(this.url, session.token) };
  }

  /** A supervisor gives a worker a copy of the sample task of this type. */
  async assign(type: TaskType, { user }: Session): Promise<Task> {
    const { call } = await this.signIn('Supervisor');
    const lists = await Promise.all(user.siteIds.map((siteId) => call(tasksApi.list, { query: { siteId } })));
    const id = lists.flatMap(({ tasks }) => tasks).find((task) => task.type === type)?.id ?? '';
    const sample = await call(tasksApi.detail, { params: { id } });
    const lines = sample.lines.map(({ id: _, ...line }) => line);
    const task = await call(tasksApi.create, { body: { ...sample, lines, assigneeId: user.id } });
    this.assignedIds.push(task.id);
    return task;
  }

  /** Takes back what was assigned, for the next test. */
  async reset(): Promise<void> {
    this.reachable = true;
    const { call } = await this.signIn('Supervisor');
    for (const id of this.assignedIds.splice(0)) {
      const { status } = await call(tasksApi.detail, { params: { id } });
      if (isLive(status)) await call(tasksApi.cancel, { params: { id } });
    }
    this.calls.length = 0;
  }
}
