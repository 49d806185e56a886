import { useEffect, useEffectEvent } from 'react';

const STALE_KEYS_MS = 1000;

/** Hears keys before the focused button does, so that a scanner's Enter presses nothing. */
export function HardwareScanner({ onCode }: { onCode(code: string): void }): null {
  const emit = useEffectEvent(onCode);
  useEffect(() => {
    let typed = '';
    let typedAt = 0;
    const inField = (event: Event): boolean => event.target instanceof HTMLInputElement;
    const onKey = (event: KeyboardEvent): void => {
      if (inField(event)) return;
      if (event.timeStamp - typedAt > STALE_KEYS_MS) typed = '';
      typedAt = event.timeStamp;
      if (event.key === 'Enter' || event.key === 'Tab') {
        if (!typed) return;
        emit(typed);
        typed = '';
      } else if (event.ctrlKey && event.key === ']') typed += '\u001d';
      else if (event.key.length === 1 && !event.ctrlKey && !event.metaKey && (typed || event.key !== ' '))
        typed += event.key;
      else return;
      event.preventDefault();
      event.stopPropagation();
    };
    const onPaste = (event: ClipboardEvent): void => {
      const code = event.clipboardData?.getData('text').trim();
      if (code && !inField(event)) emit(code);
    };
    window.addEventListener('keydown', onKey, true);
    window.addEventListener('paste', onPaste, true);
    return () => {
      window.removeEventListener('keydown', onKey, true);
      window.removeEventListener('paste', onPaste, true);
    };
  }, []);
  return null;
}
