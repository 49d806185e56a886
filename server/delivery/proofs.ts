import type { Change, ChangeOf } from '@fieldops/domain/changes/change';
import { failureWords } from '@fieldops/domain/changes/task-rules';
import type { PlaceFlag } from '@fieldops/domain/geo';
import { MAX_CODE_TRIES } from '@fieldops/domain/limits';
import { type Refusal, refusal } from '@fieldops/domain/refusals';
import type { Proof } from '@fieldops/domain/tasks/task';
import { newId } from '../db/ids';
import type { Tx } from '../db/transaction';

/** The checks that only the server can make. A wrong code uses up a try even though the change is refused. */
export async function checkProof(tx: Tx, change: Change): Promise<Refusal | undefined> {
  if (change.kind !== 'delivered' && change.kind !== 'failed') return undefined;
  const { taskId } = change;
  if (change.kind === 'delivered' && change.code !== undefined) {
    const { otp, otpTries } = await tx.db
      .selectFrom('tasks')
      .select(['otp', 'otpTries'])
      .where('id', '=', taskId)
      .executeTakeFirstOrThrow();
    if (otpTries >= MAX_CODE_TRIES) return refusal('code_locked');
    if (change.code !== otp) {
      await tx.db
        .updateTable('tasks')
        .set({ otpTries: otpTries + 1 })
        .where('id', '=', taskId)
        .execute();
      return refusal('wrong_code', MAX_CODE_TRIES - otpTries - 1);
    }
  }
  // A photo proves one attempt: the assignee took it, for this task, and no earlier proof has used it.
  const used = tx.db.selectFrom('proofs').select('value').where('taskId', '=', taskId).where('kind', '=', 'photo');
  const photo = await tx.db
    .selectFrom('photos')
    .innerJoin('tasks', 'tasks.id', 'photos.taskId')
    .select('photos.id')
    .where('photos.id', '=', change.photoId)
    .where('photos.id', 'not in', used)
    .whereRef('uploadedBy', '=', 'assigneeId')
    .where('taskId', '=', taskId)
    .executeTakeFirst();
  return photo ? undefined : refusal('photo_missing');
}

export async function saveProofs(
  tx: Tx,
  change: ChangeOf<'delivered' | 'failed'>,
  flag: PlaceFlag | null,
  capturedAt: string,
): Promise<void> {
  const values: Partial<Record<Proof['kind'], string>> =
    change.kind === 'failed'
      ? { fail_reason: failureWords(change) }
      : { name: change.name, otp: change.code && 'Code matched' };
  const common = {
    taskId: change.taskId,
    lat: change.place?.lat ?? null,
    lng: change.place?.lng ?? null,
    flag,
    capturedAt,
  };
  const proofs = Object.entries({ photo: change.photoId, ...values }).flatMap(([kind, value]) =>
    value ? [{ id: newId(), kind: kind as Proof['kind'], value, ...common }] : [],
  );
  await tx.db.insertInto('proofs').values(proofs).execute();
}
