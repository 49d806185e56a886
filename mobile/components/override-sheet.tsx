import { noteField } from '@fieldops/domain/fields';
import { NEARBY_METRES } from '@fieldops/domain/limits';
import { distanceWords } from '@fieldops/domain/words';
import { type ReactElement, useState } from 'react';
import { useUnscannedText } from '@/hooks/use-unscanned-text';
import { signal } from '@/services/feedback';
import { type OverrideQuestion, useOverrideQuestion } from '@/stores/override';
import { Button } from './button';
import { Row } from './card';
import { Field } from './field';
import { HardwareScanner } from './scanner/hardware-scanner';
import { Sheet } from './sheet';
import { Words } from './words';

const LASTS = { task: 'It holds for the rest of this task.', day: 'It holds for a day at this site.' };
const SCANNED = 'A scan is not a note. Type it in your own words.';

function NoteSheet({ metres, target, lasts, answer }: OverrideQuestion): ReactElement {
  const [error, setError] = useState<string>();
  const refuseScan = (): void => {
    setError(SCANNED);
    signal({ tone: 'warning' });
  };
  const text = useUnscannedText(refuseScan);
  const give = (): void => {
    const note = noteField.safeParse(text.value);
    if (note.success) answer(note.data);
    else setError(note.error.issues[0]?.message);
  };
  // A worker who is scanning has not looked up yet, so the field waits for a tap.
  return (
    <Sheet title="Too far to confirm" onClose={() => answer(undefined)}>
      <HardwareScanner onCode={refuseScan} />
      <Row
        icon="location-outline"
        tone="warning"
        title={`You are ${distanceWords(metres)} from ${target}`}
        detail={`Go within ${NEARBY_METRES} m, or ask a supervisor for an override.`}
      />
      <Field
        label="Supervisor override note"
        placeholder="Who allowed it, and why"
        autoCorrect
        error={error}
        {...text}
        onFocus={() => setError(undefined)}
      />
      <Words kind="small">{LASTS[lasts]} Your supervisor will see it.</Words>
      <Button label="Confirm with override" disabled={!text.value.trim()} onPress={give} />
      <Button kind="plain" label="Not now" onPress={() => answer(undefined)} />
    </Sheet>
  );
}

/** Mounted once, above every screen. */
export function OverrideSheet(): ReactElement | undefined {
  const { question } = useOverrideQuestion();
  return question && <NoteSheet {...question} />;
}
