import { type Role, roleSchema, type Skill, skillSchema } from '@fieldops/domain/people';

export const ROLE_WORDS: Record<Role, string> = { worker: 'Worker', supervisor: 'Supervisor', admin: 'Admin' };
export const SKILL_WORDS: Record<Skill, string> = { warehouse: 'Warehouse', delivery: 'Delivery' };

export const ROLE_OPTIONS = roleSchema.options.map((value) => ({ value, label: ROLE_WORDS[value] }));
export const SKILL_OPTIONS = skillSchema.options.map((value) => ({ value, label: SKILL_WORDS[value] }));
