import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { peopleApi, type Session } from '@fieldops/domain/api/people';
import { syncApi } from '@fieldops/domain/api/sync';
import { tasksApi } from '@fieldops/domain/api/tasks';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { CallError, type CallInput, connectTo, type Reply } from '@/services/api';
import { watchServer } from '@/services/live';
import { LocalPushService } from '@/services/push';
import { watchForSignal } from '@/services/signal';
import { files, photos, records, secrets } from '@/services/storage';
import { readJson } from '@/services/storage-ports';
import { loadDrafts } from './drafts';
import { followNotices } from './notices';
import { loadOverrides, withdrawQuestion } from './override';
import { Phone, type PhoneState } from './phone';
import { followPlace } from './place';
import { loadRecentMoves } from './recent-moves';
import { loadPreferences, usePreferences } from './preferences';

/** A token goes only to the server that issued it. */
interface Credentials {
  serverUrl: string;
  token: string;
  userId: string;
  demo?: boolean;
}

const KEY = 'session';
let open: { credentials: Credentials; phone: Phone; push: LocalPushService; stop(): void } | undefined;
let closing: Promise<unknown> = Promise.resolve();

export const useSession = create<{ status: 'starting' | 'signed-out' | 'signed-in'; notice?: string }>(() => ({
  status: 'starting',
}));
export const usePhone = create<PhoneState>(() => ({ entries: [] }));
export const queryClient = new QueryClient({
  defaultOptions: { queries: { retry: false, networkMode: 'always' }, mutations: { networkMode: 'always' } },
});

export function currentPhone(): Phone {
  if (!open) throw new Error('Nobody is signed in');
  return open.phone;
}

export function isDemo(): boolean {
  return open?.credentials.demo ?? false;
}

export async function ask<Spec extends Endpoint>(spec: Spec, input?: CallInput<Spec>): Promise<Reply<Spec>> {
  const asking = open;
  const { serverUrl, token } = asking?.credentials ?? {
    serverUrl: usePreferences.getState().serverUrl,
    token: undefined,
  };
  const acceptedId = Object.is(spec, tasksApi.accept) && (input?.params as { id: string }).id;
  if (acceptedId) asking?.push.expectAccepted(acceptedId);
  try {
    return await connectTo(serverUrl, token)(spec, input);
  } catch (error) {
    if (acceptedId && error instanceof CallError && error.status !== 0) asking?.push.acceptRefused(acceptedId);
    if (asking && asking === open && error instanceof CallError && error.status === 401) endSession(error.message);
    throw error;
  }
}

export function refreshAll(): void {
  void open?.phone.sync();
  void queryClient.invalidateQueries();
}

function awaitsSignal({ trouble, entries }: PhoneState): boolean {
  return trouble === 'offline' && entries.some(({ state }) => state === 'waiting');
}

async function resume(credentials: Credentials): Promise<void> {
  const { serverUrl, token, userId } = credentials;
  const push = new LocalPushService();
  const reportWork = (): void => {
    const { work } = usePhone.getState();
    if (work) push.report(work);
  };
  const phone = new Phone({
    ...{ userId, records, files, photos, call: connectTo(serverUrl, token), newId: randomUUID },
    show: (state) => usePhone.setState(state, true),
    onPulled: () => {
      reportWork();
      void queryClient.invalidateQueries(undefined, { cancelRefetch: false });
    },
    onSignedOut: endSession,
  });
  await Promise.all([phone.load(), loadRecentMoves(userId), loadOverrides(userId)]);
  await loadDrafts(userId, (id) => usePhone.getState().entries.some(({ change }) => change.id === id));
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && refreshAll());
  const stops = [
    () => foreground?.remove(),
    watchServer(serverUrl, token, refreshAll),
    watchForSignal(connectTo(serverUrl), () => awaitsSignal(usePhone.getState()), refreshAll),
    followPlace(),
    followNotices(push, (pushToken) => ask(peopleApi.updateMe, { body: { pushToken } })),
  ];
  open = { credentials, phone, push, stop: () => stops.forEach((stop) => stop()) };
  useSession.setState({ status: 'signed-in', notice: undefined });
  // What the first round brings was there at the start, and raises no notice.
  void phone.sync().then(reportWork);
}

export async function restoreSession(): Promise<void> {
  await loadPreferences();
  const credentials = await readJson<Credentials>(secrets, KEY);
  if (credentials) await resume(credentials);
  else useSession.setState({ status: 'signed-out' });
}

export async function beginSession({ token, user }: Session): Promise<void> {
  await closing;
  const health = await ask(syncApi.health).catch(() => undefined);
  const credentials = { serverUrl: usePreferences.getState().serverUrl, token, userId: user.id, demo: health?.demo };
  await secrets.write(KEY, JSON.stringify(credentials));
  await resume(credentials);
}

function endSession(notice?: string): void {
  if (!open) return;
  const { phone, stop } = open;
  open = undefined;
  stop();
  withdrawQuestion();
  closing = Promise.allSettled([secrets.remove(KEY), phone.close()]);
  useSession.setState({ status: 'signed-out', notice });
  usePhone.setState({ entries: [] }, true);
  queryClient.clear();
}

export function signOut(): void {
  // Offline, the token is forgotten here and expires by itself.
  ask(peopleApi.signOut).catch(() => undefined);
  endSession();
}
