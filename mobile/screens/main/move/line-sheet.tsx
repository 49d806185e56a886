import type { LineDraft, LineEvent } from '@fieldops/domain/flows/line-flow';
import type { ReactElement } from 'react';
import { KeypadSheet, ShortSheet } from '@/components/scan-sheets';

export type LineQuestion = 'quantity' | 'short' | 'full';

interface LineSheetProps {
  question: LineQuestion;
  draft: LineDraft;
  /** The most that the line can take. */
  most: number;
  onEvent(event: LineEvent): void;
  onClose(): void;
}

export function LineSheet({ question, draft, most, onEvent, onClose }: LineSheetProps): ReactElement {
  const found = draft.qty + draft.overflow;
  switch (question) {
    case 'quantity':
      return (
        <KeypadSheet
          title="Quantity"
          least={1}
          most={most}
          onNumber={(qty) => onEvent({ type: 'quantity', qty })}
          onClose={onClose}
        />
      );
    case 'full':
      return (
        <KeypadSheet
          title="How many still fit?"
          least={0}
          most={draft.qty - 1}
          onNumber={(fits) => onEvent({ type: 'bin-full', fits })}
          onClose={onClose}
        />
      );
    case 'short':
      return (
        <ShortSheet found={found} onReason={(reason) => onEvent({ type: 'short', found, reason })} onClose={onClose} />
      );
  }
}
