import type { ReactElement } from 'react';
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
    <>
      <Field label="Barcode" autoCapitalize="none" {...field} />
      <ScanButton onCode={field.onChangeText} />
    </>
  );
}
