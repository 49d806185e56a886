import type { Endpoint } from '@fieldops/domain/api/endpoint';
import {
  useInfiniteQuery,
  useMutation,
  type UseMutationResult,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import type { CallInput, Reply } from '@/services/api';
import { ask, refreshAll } from '@/stores/session';

// For screens that need the server. Each is fetched again whenever the socket or the poll reports a change.

export function useServerQuery<Spec extends Endpoint>(
  spec: Spec,
  input: CallInput<Spec> = {},
  enabled: boolean = true,
): UseQueryResult<Reply<Spec>> {
  return useQuery({ queryKey: [spec.path, input], queryFn: () => ask(spec, input), enabled });
}

export interface ServerList<Row> {
  /** Undefined until the first page arrives. */
  rows: Row[] | undefined;
  error: Error | null;
  retry(): void;
  more: (() => void) | undefined;
}

export function useServerList<Spec extends Endpoint, Row>(
  spec: Spec,
  input: CallInput<Spec>,
  rowsOf: (page: Reply<Spec>) => Row[],
): ServerList<Row> {
  const pages = useInfiniteQuery({
    queryKey: [spec.path, input, 'pages'],
    initialPageParam: undefined as string | undefined,
    queryFn: ({ pageParam }) =>
      ask(spec, { ...input, query: { ...(input.query as object), cursor: pageParam } } as CallInput<Spec>),
    getNextPageParam: (page) => (page as { nextCursor: string | null }).nextCursor,
  });
  return {
    rows: pages.data?.pages.flatMap(rowsOf),
    error: pages.error,
    retry: () => void pages.refetch(),
    more: pages.hasNextPage ? () => void pages.fetchNextPage() : undefined,
  };
}

export function useServerAction<Spec extends Endpoint>(
  spec: Spec,
): UseMutationResult<Reply<Spec>, Error, CallInput<Spec>> {
  return useMutation({ mutationFn: (input: CallInput<Spec>) => ask(spec, input), onSettled: refreshAll });
}
