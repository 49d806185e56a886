import { useRef, useState } from 'react';
import type { TextInputProps } from 'react-native';

const LONGEST_GAP_IN_SCAN_MS = 100;
const SHORTEST_CODE = 3;

type TextProps = Pick<TextInputProps, 'onChangeText' | 'onSubmitEditing' | 'onKeyPress' | 'submitBehavior'> & {
  value: string;
};

/**
 * Props for a text field that a hardware scanner may type into by accident. A scan is a burst of characters with
 * Enter or Tab hard on its heels, faster than fingers are; it is taken out again.
 */
export function useUnscannedText(onScan: () => void): TextProps {
  const [value, setValue] = useState('');
  const burst = useRef({ before: '', text: '', at: 0 });
  const inBurst = (): boolean => Date.now() - burst.current.at <= LONGEST_GAP_IN_SCAN_MS;

  const onChangeText = (text: string): void => {
    burst.current = { before: inBurst() ? burst.current.before : burst.current.text, text, at: Date.now() };
    setValue(text);
  };
  const dropScan = (): void => {
    const { before, text } = burst.current;
    if (!inBurst() || text.length - before.length < SHORTEST_CODE) return;
    burst.current = { before, text: before, at: 0 };
    setValue(before);
    onScan();
  };
  return {
    value,
    onChangeText,
    onSubmitEditing: dropScan,
    onKeyPress: ({ nativeEvent }) => nativeEvent.key === 'Tab' && dropScan(),
    submitBehavior: 'submit',
  };
}
