import { type ComponentProps, type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/button';
import { Field } from '@/components/field';
import { SPACE } from '@/constants/theme';
import { AddressPicker } from './address-picker';
import type { CustomerDraft, DraftErrors } from './task-draft';

interface CustomerEditorProps {
  customer: CustomerDraft;
  errors: DraftErrors;
  /** The task exists, and so has a code already. */
  editing: boolean;
  onChange(customer: CustomerDraft): void;
}

export function CustomerEditor({ customer, errors, editing, onChange }: CustomerEditorProps): ReactElement {
  const [searching, setSearching] = useState(false);
  const field = (name: keyof CustomerDraft): Omit<ComponentProps<typeof Field>, 'label'> => ({
    value: customer[name],
    error: errors[name],
    onChangeText: (text) => onChange({ ...customer, [name]: text }),
  });
  return (
    <>
      <Field label="Customer name" autoCapitalize="words" {...field('customerName')} />
      <Field label="Customer phone" placeholder="Optional" inputMode="tel" {...field('customerPhone')} />
      <Button kind="plain" label="Find an address" onPress={() => setSearching(true)} />
      <Field label="Address" autoCapitalize="words" {...field('destAddress')} />
      <View style={{ flexDirection: 'row', gap: SPACE.gap }}>
        {/* The decimal keypad of an iPhone has no minus sign. */}
        <View style={{ flex: 1 }}>
          <Field label="Latitude" keyboardType="numbers-and-punctuation" {...field('destLat')} />
        </View>
        <View style={{ flex: 1 }}>
          <Field label="Longitude" keyboardType="numbers-and-punctuation" {...field('destLng')} />
        </View>
      </View>
      <Field
        label={editing ? 'New delivery code' : 'Delivery code'}
        placeholder={editing ? 'Leave blank to keep the code' : 'Leave blank for a random one'}
        inputMode="numeric"
        {...field('otp')}
      />
      {searching && (
        <AddressPicker
          onClose={() => setSearching(false)}
          onPick={({ address, lat, lng }) => {
            onChange({ ...customer, destAddress: address, destLat: String(lat), destLng: String(lng) });
            setSearching(false);
          }}
        />
      )}
    </>
  );
}
