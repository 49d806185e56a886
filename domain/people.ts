import * as z from 'zod';
import { idField } from './fields';

export const roleSchema = z.enum(['worker', 'supervisor', 'admin']);
export type Role = z.infer<typeof roleSchema>;

export const skillSchema = z.enum(['warehouse', 'delivery']);
export type Skill = z.infer<typeof skillSchema>;

export const userSchema = z.object({
  id: idField,
  phone: z.string(),
  displayName: z.string().describe('Empty until the person gives a name'),
  role: roleSchema,
  roleRequested: roleSchema.nullable(),
  siteIds: z.array(idField),
  skills: z.array(skillSchema),
  available: z.boolean(),
  active: z.boolean(),
  pushToken: z.string().nullable(),
  createdAt: z.string(),
});
export type User = z.infer<typeof userSchema>;

export function isSupervisor(user: Pick<User, 'role'>): boolean {
  return user.role !== 'worker';
}

export function canEnterSite(user: User, siteId: string): boolean {
  return user.active && (user.role === 'admin' || user.siteIds.includes(siteId));
}

/** The item catalog belongs to no site, but a stranger who has only signed in must not read it. */
export function canReadCatalog(user: User): boolean {
  return user.active && (user.role === 'admin' || user.siteIds.length > 0);
}

export function canMoveStock(user: User): boolean {
  return isSupervisor(user) || user.skills.includes('warehouse');
}

export function nameOf(user: Pick<User, 'displayName' | 'phone'>): string {
  return user.displayName || user.phone;
}
