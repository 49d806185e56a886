import { SHORT_REASONS } from '@fieldops/domain/words';
import { type ReactElement, useState } from 'react';
import { Button } from '@/components/button';
import { Across } from '@/components/card';
import { Field } from '@/components/field';
import { Sheet } from '@/components/sheet';
import { Words } from '@/components/words';

interface Closable {
  onClose(): void;
}

export function TypeCodeSheet({ onCode, onClose }: Closable & { onCode(code: string): void }): ReactElement {
  const [code, setCode] = useState('');
  const submit = (): void => void (code.trim() && onCode(code));
  return (
    <Sheet title="Type the code" onClose={onClose}>
      <Field
        label="Code"
        autoFocus
        autoCapitalize="characters"
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
      />
      <Button label="Use this code" disabled={!code.trim()} onPress={submit} />
    </Sheet>
  );
}

const KEYS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['Clear', '0'],
];

/** Keys on the screen, not a text field, so that a scan can never be taken for a quantity. */
export function KeypadSheet({
  title,
  least,
  most,
  onNumber,
  onClose,
}: Closable & { title: string; least: number; most: number; onNumber(value: number): void }): ReactElement {
  // Blank is not zero: Set waits for a digit.
  const [value, setValue] = useState<number>();
  const press = (key: string): void =>
    setValue(key === 'Clear' ? undefined : Number(`${value ?? ''}${key}`.slice(0, 5)));
  const valid = value !== undefined && value >= least && value <= most;
  return (
    <Sheet title={title} onClose={onClose}>
      <Words kind="figure" centred>
        {value ?? '–'}
      </Words>
      <Words kind="small" centred tone={(value ?? 0) > most ? 'error' : 'muted'}>
        From {least} to {most}
      </Words>
      {KEYS.map((row) => (
        <Across key={row[0]}>
          {row.map((key) => (
            <Button key={key} grow kind="plain" label={key} onPress={() => press(key)} />
          ))}
        </Across>
      ))}
      <Button label="Set" disabled={!valid} onPress={() => valid && onNumber(value)} />
    </Sheet>
  );
}

export function ShortSheet({
  found,
  onReason,
  onClose,
}: Closable & { found: number; onReason(reason: string): void }): ReactElement {
  return (
    <Sheet title="Why is it short?" onClose={onClose}>
      <Words kind="small">
        {found > 0
          ? `The line ends with the ${found} that you hold.`
          : 'The line ends with nothing more taken. If you found some, scan the item and lower the quantity first.'}
      </Words>
      {SHORT_REASONS.map((reason) => (
        <Button key={reason} kind="plain" label={reason} onPress={() => onReason(reason)} />
      ))}
    </Sheet>
  );
}
