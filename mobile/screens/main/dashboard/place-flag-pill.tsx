import { PLACE_FLAG_WORDS, type PlaceFlag } from '@fieldops/domain/geo';
import type { ReactElement } from 'react';
import { Across, Pill } from '@/components/card';

export function PlaceFlagPill({ flag }: { flag: PlaceFlag | null }): ReactElement | null {
  return (
    flag && (
      <Across wrap>
        <Pill icon="flag-outline" tone="warning" label={PLACE_FLAG_WORDS[flag]} />
      </Across>
    )
  );
}
