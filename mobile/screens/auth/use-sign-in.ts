import type { Session } from '@fieldops/domain/api/people';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { beginSession } from '@/stores/session';

/** Asking for a session and storing it are one action, so that a failure of either is shown. */
export function useSignIn(): UseMutationResult<void, Error, Promise<Session>> {
  return useMutation({ mutationFn: async (session: Promise<Session>) => beginSession(await session) });
}
