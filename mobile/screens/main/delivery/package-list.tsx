import { missingReason, NEW_PICKUP, type PickupDraft } from '@fieldops/domain/flows/pickup-flow';
import type { Task, TaskLine } from '@fieldops/domain/tasks/task';
import type { ReactElement } from 'react';
import { Card, Row } from '@/components/card';
import { Words } from '@/components/words';

interface PackageListProps {
  task: Task;
  draft?: PickupDraft;
  /** Makes each package that is still to scan a button. */
  onMissing?(barcode: string): void;
}

export function PackageList({ task, draft = NEW_PICKUP, onMissing }: PackageListProps): ReactElement | null {
  if (task.lines.length === 0) return null;
  const row = (line: TaskLine): ReactElement => {
    const [barcode, reason] = [line.packageBarcode ?? '', missingReason(draft, line)];
    if (line.state === 'done')
      return <Row key={line.id} icon="checkmark" tone="good" title={barcode} detail="Scanned" />;
    return (
      <Row
        key={line.id}
        icon={reason ? 'alert-circle-outline' : 'cube-outline'}
        tone={reason ? 'warning' : 'muted'}
        title={barcode}
        detail={reason ? `Missing: ${reason}` : onMissing && 'Scan it, or tap if it is missing'}
        onPress={onMissing && line.state === 'pending' ? () => onMissing(barcode) : undefined}
      />
    );
  };
  return (
    <>
      <Words kind="label">Packages</Words>
      <Card>{task.lines.map(row)}</Card>
    </>
  );
}
