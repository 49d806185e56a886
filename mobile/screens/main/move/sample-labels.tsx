import { boundFor, type LineDraft } from '@fieldops/domain/flows/line-flow';
import { type Floor, suggestBins } from '@fieldops/domain/stock/floor';
import { remainingQty, type TaskLine } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { SampleCodes } from '@/components/sample-codes';

/** The line's bins and item, and one other bin to go wrong with. */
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
}): ReactElement {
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
  const codes = labels.flatMap((each) =>
    each ? { label: 'code' in each ? each.code : each.sku, code: each.barcode } : [],
  );
  return <SampleCodes codes={codes} onCode={onCode} />;
}
