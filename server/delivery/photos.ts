import type { User } from '@fieldops/domain/people';
import { refusal } from '@fieldops/domain/refusals';
import type { Db } from '../db/tables';
import { iso } from '../db/time';
import { requireSite } from '../people/users';
import { heldBefore, taskById } from '../tasks/queries';

const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);
const MOST_PHOTOS_PER_TASK = 20;

/** Photos live in the database, so that one backup holds them and every server has them. */
export async function storePhoto(db: Db, user: User, id: string, taskId: string, bytes: Buffer): Promise<void> {
  const task = await taskById(db, taskId);
  // Someone who has lost the task may still hand in their photo, for the supervisor to judge.
  if (task.assigneeId !== user.id && !(await heldBefore(db, taskId, user.id)))
    throw refusal('not_allowed', 'This task is not assigned to you.');
  if (task.type !== 'delivery') throw refusal('invalid', 'Only a delivery takes a photo.');
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) throw refusal('not_jpeg');

  const others = await db
    .selectFrom('photos')
    .select('id')
    .where('taskId', '=', taskId)
    .where('uploadedBy', '=', user.id)
    .where('id', '!=', id)
    .execute();
  if (others.length >= MOST_PHOTOS_PER_TASK)
    throw refusal('too_large', `${MOST_PHOTOS_PER_TASK} photos for one delivery`);
  await db
    .insertInto('photos')
    .values({ id, taskId, uploadedBy: user.id, bytes, createdAt: iso() })
    .onConflict((conflict) => conflict.column('id').doNothing())
    .execute();
  const stored = await db.selectFrom('photos').select('taskId').where('id', '=', id).executeTakeFirstOrThrow();
  if (stored.taskId !== taskId) throw refusal('id_reused');
}

export async function photoBytes(db: Db, supervisor: User, id: string): Promise<Buffer> {
  const photo = await db
    .selectFrom('photos')
    .innerJoin('tasks', 'tasks.id', 'photos.taskId')
    .select(['siteId', 'bytes'])
    .where('photos.id', '=', id)
    .executeTakeFirst();
  if (!photo) throw refusal('not_found', 'That photo');
  requireSite(supervisor, photo.siteId);
  return photo.bytes;
}
