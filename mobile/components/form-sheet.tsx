import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from './button';
import { Sheet } from './sheet';
import { Trouble } from './states';
import { Words } from './words';

interface FormSheetProps {
  title: string;
  changed: boolean;
  /** The calls that this form may make; it shows their progress and their failure. */
  actions: { isPending: boolean; error: Error | null; reset(): void }[];
  onSave(): void;
  onClose(): void;
  removal?: { label: string; question: string; onConfirm(): void };
  children: ReactNode;
}

/** A sheet that asks before it loses typed text or removes a record. */
export function FormSheet({
  title,
  changed,
  actions,
  onSave,
  onClose,
  removal,
  children,
}: FormSheetProps): ReactElement {
  const [asking, setAsking] = useState<FormSheetProps['removal']>();
  const busy = actions.some((action) => action.isPending);
  const discard = { label: 'Discard', question: 'Discard your changes?', onConfirm: onClose };
  const afresh = (run: () => void) => (): void => {
    for (const action of actions) action.reset();
    setAsking(undefined);
    run();
  };

  if (asking) {
    return (
      <Sheet title={title} onClose={() => setAsking(undefined)}>
        <Words role="alert">{asking.question}</Words>
        <Button kind="danger" label={asking.label} onPress={afresh(asking.onConfirm)} />
        <Button kind="plain" label="Keep editing" onPress={() => setAsking(undefined)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={title} onClose={changed ? () => setAsking(discard) : onClose}>
      {children}
      <Trouble error={actions.find((action) => action.error)?.error} />
      <Button label="Save" busy={busy} onPress={afresh(onSave)} />
      {removal && <Button kind="danger" label={removal.label} disabled={busy} onPress={() => setAsking(removal)} />}
    </Sheet>
  );
}
