import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useScanAnything } from '@/hooks/use-scan-anything';
import { useOverrideQuestion } from '@/stores/override';
import { HardwareScanner } from './hardware-scanner';

/** Listens for a hardware scanner on a screen that has no scan flow of its own. */
export function HomeScanner(): ReactElement | null {
  const { scan } = useScanAnything();
  const overriding = useOverrideQuestion((state) => !!state.question);
  return useIsFocused() && !overriding ? <HardwareScanner onCode={scan} /> : null;
}
