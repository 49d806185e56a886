import type { ReactElement } from 'react';
import { Pressable } from 'react-native';
import { IconButton } from './button';
import { Across } from './card';
import { Words } from './words';

interface StepperProps {
  qty: number;
  note: string;
  /** Shown, but not yet to be changed. */
  locked?: boolean;
  onQuantity(qty: number): void;
  onKeypad(): void;
}

export function Stepper({ qty, note, locked, onQuantity, onKeypad }: StepperProps): ReactElement {
  return (
    <Across>
      {!locked && <IconButton icon="remove" label="One less" surface="border" onPress={() => onQuantity(qty - 1)} />}
      <Pressable role="button" aria-label={`Quantity ${qty}`} disabled={locked} onPress={onKeypad} style={{ flex: 1 }}>
        <Words kind="figure" centred>
          {qty}
        </Words>
        <Words kind="small" centred>
          {note}
        </Words>
      </Pressable>
      {!locked && <IconButton icon="add" label="One more" surface="border" onPress={() => onQuantity(qty + 1)} />}
    </Across>
  );
}
