import { deliveryApi } from '@fieldops/domain/api/delivery';
import { PING_INTERVAL_MS } from '@fieldops/domain/limits';
import { distanceWords } from '@fieldops/domain/words';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Words } from '@/components/words';
import { currentPlace, usePlace } from '@/stores/place';
import { ask, isDemo } from '@/stores/session';

function durationWords(minutes: number): string {
  return minutes < 60 ? `${minutes} min` : `${Math.floor(minutes / 60)} h ${minutes % 60} min`;
}

/** Renewed on a timer, not with each fix, which would be a request a second on the road. */
export function RouteFigures({ taskId }: { taskId: string }): ReactElement {
  const located = usePlace((state) => !!state.fix);
  const { data, error } = useQuery({
    queryKey: [deliveryApi.route.path, taskId, located],
    queryFn: async () => {
      // A demo's addresses are nowhere near the person who tries it.
      const place = isDemo() ? undefined : currentPlace();
      const from = place && { lat: place.lat, lng: place.lng };
      return { ...(await ask(deliveryApi.route, { params: { id: taskId }, body: { from } })), fromHere: !!from };
    },
    refetchInterval: PING_INTERVAL_MS,
    placeholderData: keepPreviousData,
  });
  if (!data)
    return <Words kind="small">{error ? 'Distance and time need a connection.' : 'Working out the distance…'}</Words>;
  const origin = data.fromHere ? (error ? 'where you last had signal' : 'here') : 'the site';
  return (
    <View style={{ gap: 2 }}>
      <Words kind="title">{`${distanceWords(data.metres)} · ${durationWords(data.minutes)}`}</Words>
      <Words kind="small">{`Straight line from ${origin}, estimated time`}</Words>
    </View>
  );
}
