import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Field } from '@/components/field';
import { ScanButton } from '@/components/scanner/scan-button';

interface BarcodeFieldProps {
  value: string;
  error: string | undefined;
  placeholder: string;
  onChangeText(text: string): void;
}

export function BarcodeField(field: BarcodeFieldProps): ReactElement {
  return (
    <View style={{ flexDirection: 'row', alignItems: 'flex-end', gap: 8 }}>
      <View style={{ flex: 1 }}>
        <Field label="Barcode" autoCapitalize="none" {...field} />
      </View>
      <ScanButton onCode={field.onChangeText} />
    </View>
  );
}
