import { readBarcode } from '@fieldops/domain/barcode/reader';
import {
  type CountDraft,
  type CountEvent,
  type CountFacts,
  countIntent,
  type CountRow,
  countRows,
  NO_COUNT,
  openBin,
  stepCount,
} from '@fieldops/domain/flows/count-flow';
import type { Step, Verdict } from '@fieldops/domain/flows/verdict';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { signal } from '@/services/feedback';
import { currentPhone, usePhone } from '@/stores/session';

export interface SubmittedCount {
  changeId: string;
  binCode: string;
  rows: CountRow[];
}

interface CountFlow extends Step<CountDraft> {
  facts?: CountFacts;
  submitted?: SubmittedCount;
  send(event: CountEvent): void;
  /** Gives the item's id, if the scan was taken as an item of the open bin. */
  scan(code: string, typed: boolean): string | undefined;
  wants(code: string): boolean;
  submit(): Promise<void>;
}

const NOT_SAVED: Verdict = {
  tone: 'wrong',
  title: 'Not saved',
  detail: 'This phone could not store the count. Free some space, then submit again.',
};

export function useCountFlow(taskId: string): CountFlow {
  const present = usePhone((state) => state.present);
  const task = present?.tasks.find(({ id }) => id === taskId);
  const stock = task && present?.factsFor(task.siteId, taskId)?.stock;
  const facts = task && stock && { task, stock };
  const [step, setStep] = useState<Step<CountDraft>>({ draft: NO_COUNT });
  const [submitted, setSubmitted] = useState<SubmittedCount>();
  // Scans and taps can come faster than renders.
  const latest = useRef(NO_COUNT);
  const saving = useRef(false);

  function take(next: Step<CountDraft>): void {
    latest.current = next.draft;
    setStep(next);
    if (next.verdict) signal(next.verdict);
  }

  async function submit(): Promise<void> {
    const draft = latest.current;
    const intent = facts && countIntent(draft, facts);
    if (!facts || !intent || saving.current) return;
    const binCode = openBin(draft, facts.task)?.fromCode ?? '';
    const count = { changeId: randomUUID(), binCode, rows: countRows(draft, facts.stock) };
    saving.current = true;
    try {
      await currentPhone().submit(intent, facts.task.siteId, count.changeId);
      take({ draft: NO_COUNT });
      setSubmitted(count);
    } catch {
      take({ draft, verdict: NOT_SAVED });
    } finally {
      saving.current = false;
    }
  }

  return {
    ...step,
    facts,
    submitted,
    submit,
    send: (event) => facts && take(stepCount(latest.current, event, facts.task)),
    scan: (code, typed) => {
      if (!facts) return undefined;
      const scan = readBarcode(code, facts.stock.index);
      const next = stepCount(latest.current, { type: 'scan', scan, typed }, facts.task);
      take(next);
      return scan.kind === 'item' && next.verdict?.tone === 'right' ? scan.item.id : undefined;
    },
    wants: (code) => {
      if (!facts) return false;
      const event = { type: 'scan', scan: readBarcode(code, facts.stock.index), typed: false } as const;
      return stepCount(latest.current, event, facts.task).verdict?.tone !== 'wrong';
    },
  };
}
