import { type ReactElement, useEffect, useRef } from 'react';
import { TextInput } from 'react-native';

const REFOCUS_MS = 500;

/** A scanner types its code and then Enter. The field is uncontrolled, so fast scans cannot run together. */
export function HardwareScanner({ onCode }: { onCode(code: string): void }): ReactElement {
  const input = useRef<TextInput>(null);
  useEffect(() => {
    const refocus = setInterval(() => TextInput.State.currentlyFocusedInput() || input.current?.focus(), REFOCUS_MS);
    return () => clearInterval(refocus);
  }, []);
  return (
    <TextInput
      ref={input}
      testID="hardware-scanner"
      autoFocus
      caretHidden
      autoCorrect={false}
      autoCapitalize="none"
      showSoftInputOnFocus={false}
      submitBehavior="submit"
      onSubmitEditing={({ nativeEvent }) => {
        input.current?.clear();
        if (nativeEvent.text.trim()) onCode(nativeEvent.text);
      }}
      style={{ position: 'absolute', width: 1, height: 1, opacity: 0 }}
    />
  );
}
