import { changeSchema, type FailReason } from '@fieldops/domain/changes/change';
import { NEW_PROOF, type ProofDraft } from '@fieldops/domain/flows/delivery-flow';
import type { Task } from '@fieldops/domain/tasks/task';
import { randomUUID } from 'expo-crypto';
import { useEffect, useRef, useState } from 'react';
import { type TextForm, useTextForm } from '@/hooks/use-text-form';
import { signal } from '@/services/feedback';
import { keepDraft, useDrafts } from '@/stores/drafts';
import { usePhone } from '@/stores/session';
import { proofDraftOf, taskStateOf } from './task-state';
import { useConfirm } from './use-confirm';

export type ProofKind = 'delivered' | 'failed';
type ProofField = 'name' | 'code' | 'text';

export interface ProofForm {
  field: TextForm<ProofField>['field'];
  method: 'name' | 'code';
  chooseMethod(method: ProofForm['method']): void;
  reason: FailReason | undefined;
  chooseReason(reason: FailReason): void;
  /** What stands in the way of sending, if anything. */
  obstacle?: string;
  waitingForCode: boolean;
  busy: boolean;
  error?: { message: string };
  submit(): Promise<void>;
}

export function useProofForm({ id: taskId, siteId }: Task, kind: ProofKind): ProofForm {
  const phone = usePhone();
  const { photo, checkingCode } = taskStateOf(phone, taskId);
  const draft = proofDraftOf(useDrafts((state) => state[taskId])) ?? NEW_PROOF;
  const form = useTextForm<ProofField>({ name: draft.recipient, code: '', text: draft.text });
  const [method, chooseMethod] = useState<ProofForm['method']>('name');
  const { busy, error, queue } = useConfirm(siteId);
  const byCode = kind === 'delivered' && method === 'code';

  const refusal = photo?.codeRefusal;
  const signalledId = useRef(refusal?.id);
  useEffect(() => {
    if (!refusal || refusal.id === signalledId.current) return;
    signalledId.current = refusal.id;
    signal({ tone: 'wrong' });
    if (refusal.code === 'code_locked') chooseMethod('name');
  }, [refusal]);

  const keep = (edit: Partial<ProofDraft>): void =>
    void keepDraft(taskId, { key: taskId, siteId, draft: { ...draft, ...edit }, changeId: randomUUID() });
  const field: ProofForm['field'] = (name) => ({
    ...form.field(name),
    onChangeText: (text) => {
      form.set(name, text);
      if (name !== 'code') keep(name === 'name' ? { recipient: text } : { text });
    },
  });

  const submit = async (): Promise<void> => {
    const { name, code, text } = form.values;
    const failure = { reason: draft.reason, text: (draft.reason === 'other' && text.trim()) || undefined };
    const proof = kind === 'failed' ? failure : byCode ? { code } : { name };
    const stamp = { id: randomUUID(), at: new Date().toISOString() };
    const change = form.check(changeSchema, { kind, taskId, photoId: photo?.id, ...proof, ...stamp });
    if (!change || !(await queue(change))) return;
    form.set('code', '');
    await keepDraft(taskId, undefined);
  };

  const obstacles = [
    !photo && 'Take a photo first.',
    kind === 'failed' && !draft.reason && 'Choose a reason.',
    byCode &&
      phone.trouble &&
      !checkingCode &&
      "Only the server can check a code. Offline, enter the recipient's name.",
  ];
  return {
    ...{ field, method, chooseMethod, busy, error, submit },
    reason: draft.reason,
    chooseReason: (reason) => keep({ reason }),
    obstacle: obstacles.find((each) => typeof each === 'string'),
    waitingForCode: byCode && checkingCode,
  };
}
