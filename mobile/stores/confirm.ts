import { type Intent, isConfirmation, taskIdOf } from '@fieldops/domain/changes/change';
import { overrideScope, standingOverride } from '@fieldops/domain/changes/overrides';
import { targetOf } from '@fieldops/domain/changes/plan';
import { isNearby, metresBetween } from '@fieldops/domain/geo';
import type { Entry } from '@/services/outbox';
import { askForOverride, givenOverride, keepOverride } from './override';
import { currentPlace } from './place';
import { currentPhone, isDemo, usePhone } from './session';

/** The intent with what the 300 m rule needs, or undefined if the worker gives no note where one is due. */
async function placed(intent: Intent, siteId: string): Promise<Intent | undefined> {
  const { work, present } = usePhone.getState();
  const site = work?.sites.find(({ id }) => id === siteId);
  // A demo is tried from anywhere, so it is told of no position.
  const here = isConfirmation(intent) && !isDemo() ? currentPlace() : undefined;
  if (!here || !site) return intent;

  const task = present?.tasks.find(({ id }) => id === taskIdOf(intent));
  const { lat, lng } = targetOf(task, site);
  const place = { ...here, target: { lat, lng } };
  if (isNearby(here, place.target)) return { ...intent, place };

  // The note goes with every change, since the one that first bore it may be refused or parked.
  const scope = overrideScope(intent, siteId);
  const standing = standingOverride(intent, givenOverride(scope), Date.now());
  if (standing) return { ...intent, place, overrideNote: standing };

  const metres = metresBetween(here, place.target);
  const note = await askForOverride({ metres, target: task?.destAddress ?? site.name, lasts: task ? 'task' : 'day' });
  if (!note) return undefined;
  keepOverride(scope, { note, at: Date.now() });
  return { ...intent, place, overrideNote: note };
}

/** The one way that a worker's change is queued. False means that they backed out, and nothing was queued. */
export async function confirm(
  intent: Intent,
  siteId: string,
  id?: string,
  undoes?: Entry['undoes'],
  onSaved?: () => void,
): Promise<boolean> {
  const change = await placed(intent, siteId);
  if (change) await currentPhone().submit(change, siteId, id, undoes, onSaved);
  return change !== undefined;
}
