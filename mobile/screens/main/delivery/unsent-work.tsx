import { FAIL_REASON_WORDS } from '@fieldops/domain/changes/change';
import type { ReactElement } from 'react';
import { Words } from '@/components/words';
import { keepDraft, useDrafts } from '@/stores/drafts';
import { usePhone } from '@/stores/session';
import { KeptPhotoView } from './kept-photo-view';
import { pickupDraftOf, proofDraftOf } from './task-state';

/** The photo and the notes that this phone holds for a task that was taken away. Read-only. */
export function UnsentWork({ taskId }: { taskId: string }): ReactElement {
  const photo = usePhone((state) => state.photos?.[taskId]);
  const saved = useDrafts((state) => state[taskId]);
  const proof = proofDraftOf(saved);
  const notes = [
    proof?.recipient && `Received by ${proof.recipient}`,
    proof?.reason && FAIL_REASON_WORDS[proof.reason],
    proof?.text,
    ...(pickupDraftOf(saved)?.missing.map(({ barcode, reason }) => `${barcode}: ${reason}`) ?? []),
  ].filter(Boolean);
  return (
    <>
      {photo && <KeptPhotoView photoId={photo.id} />}
      {notes.length > 0 && <Words>{notes.join('\n')}</Words>}
    </>
  );
}

export function forgetNotes(taskId: string): void {
  const saved = useDrafts.getState()[taskId];
  if (proofDraftOf(saved) ?? pickupDraftOf(saved)) void keepDraft(taskId, undefined);
}
