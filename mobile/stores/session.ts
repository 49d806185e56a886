import type { Endpoint } from '@fieldops/domain/api/endpoint';
import { peopleApi, type Session } from '@fieldops/domain/api/people';
import { syncApi } from '@fieldops/domain/api/sync';
import { QueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { CallError, type CallInput, connectTo, type Reply } from '@/services/api';
import { watchServer } from '@/services/live';
import { files, photos, records, secrets } from '@/services/storage';
import { readJson } from '@/services/storage-ports';
import { loadDrafts } from './drafts';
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
let open: { credentials: Credentials; phone: Phone; stop(): void } | undefined;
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
  try {
    return await connectTo(serverUrl, token)(spec, input);
  } catch (error) {
    if (asking && asking === open && error instanceof CallError && error.status === 401) endSession(error.message);
    throw error;
  }
}

export function refreshAll(): void {
  void open?.phone.sync();
  void queryClient.invalidateQueries();
}

async function resume(credentials: Credentials): Promise<void> {
  const { serverUrl, token, userId } = credentials;
  const phone = new Phone({
    ...{ userId, records, files, photos, call: connectTo(serverUrl, token), newId: randomUUID },
    show: (state) => usePhone.setState(state, true),
    onPulled: () => void queryClient.invalidateQueries(undefined, { cancelRefetch: false }),
    onSignedOut: endSession,
  });
  await Promise.all([phone.load(), loadRecentMoves(userId), loadOverrides(userId)]);
  await loadDrafts(userId, (id) => usePhone.getState().entries.some(({ change }) => change.id === id));
  const stopWatching = watchServer(serverUrl, token, refreshAll);
  const foreground = AppState.addEventListener('change', (state) => state === 'active' && refreshAll());
  const stopFollowing = followPlace();
  const stop = (): void => {
    stopFollowing();
    stopWatching();
    foreground?.remove();
  };
  open = { credentials, phone, stop };
  useSession.setState({ status: 'signed-in', notice: undefined });
  void phone.sync();
}

export async function startApp(): Promise<void> {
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
