import * as z from 'zod';
import { idField, personNameField, phoneField, textField } from '../fields';
import { roleSchema, skillSchema, userSchema } from '../people';
import { byId, endpoint, page, pageQuery, searchField } from './endpoint';

export const sessionSchema = z.object({ token: z.string(), user: userSchema });
export type Session = z.infer<typeof sessionSchema>;

export const personSchema = userSchema.extend({ heldTasks: z.number() });
export type Person = z.infer<typeof personSchema>;

const byPhone = z.object({ phone: phoneField });

export const peopleApi = {
  requestCode: endpoint({
    method: 'POST',
    path: '/api/auth/code',
    summary: 'Send a one-time sign-in code',
    access: 'anyone',
    body: byPhone,
  }),
  signIn: endpoint({
    method: 'POST',
    path: '/api/auth/session',
    summary: 'Exchange a code for a session token',
    access: 'anyone',
    body: byPhone.extend({ code: textField(1, 20) }),
    response: sessionSchema,
  }),
  signOut: endpoint({ method: 'DELETE', path: '/api/me/session', summary: 'End this session', access: 'courier' }),
  issueCode: endpoint({
    method: 'POST',
    path: '/api/sign-in-codes',
    summary: 'Issue a sign-in code to hand over in person',
    access: 'admin',
    body: byPhone,
    response: z.object({ phone: z.string(), code: z.string(), expiresAt: z.string() }),
  }),
  me: endpoint({
    method: 'GET',
    path: '/api/me',
    summary: 'The signed-in person',
    access: 'member',
    response: userSchema,
  }),
  updateMe: endpoint({
    method: 'PATCH',
    path: '/api/me',
    summary: 'Change your own profile',
    access: 'member',
    body: z
      .object({
        displayName: personNameField,
        roleRequested: roleSchema.nullable(),
        available: z.boolean(),
        pushToken: textField(1, 500).nullable(),
      })
      .partial(),
    response: userSchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/api/users',
    summary: 'People at your sites, those who wait for approval first',
    access: 'supervisor',
    query: pageQuery.extend({ search: searchField, siteId: idField.optional() }),
    response: page.extend({ users: z.array(personSchema) }),
  }),
  update: endpoint({
    method: 'PATCH',
    path: '/api/users/:id',
    summary: "Set a person's role, sites and skills, or deactivate them",
    access: 'admin',
    params: byId,
    body: z
      .object({
        role: roleSchema,
        siteIds: z.array(idField).max(200),
        skills: z.array(skillSchema).max(10),
        active: z.boolean(),
      })
      .partial(),
    response: userSchema,
  }),
};
