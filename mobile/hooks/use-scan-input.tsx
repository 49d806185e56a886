import { mayType, type Verdict } from '@fieldops/domain/flows/verdict';
import { useIsFocused } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/components/button';
import { TypeCodeSheet } from '@/components/scan-sheets';
import { HardwareScanner } from '@/components/scanner/hardware-scanner';
import { Viewfinder } from '@/components/scanner/viewfinder';
import { useOverrideQuestion } from '@/stores/override';

export interface ScanTaker {
  /** Failed scans in a row. */
  misses: number;
  /** Whether a code would be right, for choosing among several in the frame. */
  wants(code: string): boolean;
  onCode(code: string, typed: boolean): void;
  /** To be counted as a failed scan. */
  onCannotScan(): void;
}

interface ScanInputOptions extends ScanTaker {
  tone: Verdict['tone'] | undefined;
  /** A sheet hides the camera's picture, so what the camera sees is not taken. */
  covered?: boolean;
}

interface ScanInput {
  /** Goes at the top of the page. */
  camera: ReactNode;
  /** The hardware scanner and the sheet for typing. Goes in the screen's overlays. */
  keyboard: ReactElement;
  /** "Can't scan", which becomes "Type the code". Goes in an `Across` of the footer. */
  typeButton: ReactElement;
}

/** The three ways that a code comes in. Typing is allowed after two failed scans, or with the camera denied. */
export function useScanInput({ misses, tone, covered, wants, onCode, onCannotScan }: ScanInputOptions): ScanInput {
  const [typing, setTyping] = useState(false);
  const [noCamera, setNoCamera] = useState(false);
  const overriding = useOverrideQuestion((state) => !!state.question);
  const focused = useIsFocused();
  const canType = noCamera || mayType({ misses });
  const blind = covered || typing || overriding;

  const cannotScan = (): void => {
    if (!canType) onCannotScan();
    setTyping(noCamera || mayType({ misses: misses + 1 }));
  };
  const takeTyped = (code: string): void => {
    setTyping(false);
    onCode(code, true);
  };
  const camera = focused && (
    <Viewfinder
      tone={tone}
      wants={(code) => !blind && wants(code)}
      take={(code) => blind || onCode(code, false)}
      onDenied={setNoCamera}
    />
  );
  const keyboard = (
    <>
      {focused && !typing && !overriding && <HardwareScanner onCode={(code) => onCode(code, false)} />}
      {typing && <TypeCodeSheet onCode={takeTyped} onClose={() => setTyping(false)} />}
    </>
  );
  const typeButton = <Button grow kind="plain" label={canType ? 'Type the code' : "Can't scan"} onPress={cannotScan} />;
  return { camera, keyboard, typeButton };
}
