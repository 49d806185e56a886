import { demoApi } from '@fieldops/domain/api/demo';
import { syncApi } from '@fieldops/domain/api/sync';
import { boundFor, type LineDraft } from '@fieldops/domain/flows/line-flow';
import { type Floor, suggestBins } from '@fieldops/domain/stock/floor';
import { remainingQty, type TaskLine } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { Words } from '@/components/words';
import { useServerQuery } from '@/hooks/use-server';

/** Stands in for a scanner in the demo, on the computer that runs it. A tap takes the real scan path. */
export function SampleLabels({
  line,
  draft,
  floor,
  onCode,
}: {
  line: TaskLine;
  draft: LineDraft;
  floor: Floor;
  onCode(code: string): void;
}): ReactElement | null {
  const demo = useServerQuery(syncApi.health).data?.demo === true;
  if (!useServerQuery(demoApi.people, {}, demo).data) return null;
  const { itemId, fromLocationId } = draft;
  const [other] = suggestBins(floor, {
    itemId,
    units: remainingQty(line),
    nearId: fromLocationId,
    exceptIds: [fromLocationId, line.toLocationId],
  });
  const labels = [
    floor.location(fromLocationId ?? ''),
    floor.item(itemId),
    floor.location(boundFor(draft, line) ?? ''),
    other,
  ];
  return (
    <>
      <Words kind="label">Sample labels: tap one to scan it</Words>
      <Across wrap>
        {labels.map(
          (label) =>
            label && (
              <Button
                key={label.id}
                kind="plain"
                label={'code' in label ? label.code : label.sku}
                onPress={() => onCode(label.barcode)}
              />
            ),
        )}
      </Across>
    </>
  );
}
