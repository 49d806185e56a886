import * as z from 'zod';
import { MAX_QTY } from './limits';
import { figure } from './words';

// PostgreSQL cannot store a NUL, and no database can store half of a surrogate pair.
const UNSTORABLE = /\u0000|[\ud800-\udbff](?![\udc00-\udfff])|(?:^|[^\ud800-\udbff])[\udc00-\udfff]/;

export function textField(min: number, max: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(min, min === 1 ? 'Fill this in' : `Use at least ${min} characters`)
    .max(max, `Use at most ${max} characters`)
    .refine((text) => !UNSTORABLE.test(text), 'Remove the unprintable character');
}

export function wholeNumberField(min: number, max: number): z.ZodNumber {
  const rule = `Use a whole number from ${min} to ${figure(max)}`;
  return z.number(rule).int(rule).min(min, rule).max(max, rule);
}

export const idField = z.string('Choose one').regex(/^[\w-]{1,64}$/, 'This is not an id');
export const uuidField = z.guid('This is not a UUID');
export const timeField = z.iso
  .datetime({ offset: true, error: 'Use an ISO 8601 time', abort: true })
  .refine((time) => time >= '1970' && time < '9999', 'Use a year from 1970 to 9998');
export const qtyField = wholeNumberField(0, MAX_QTY);
export const positiveQtyField = wholeNumberField(1, MAX_QTY);
export const noteField = textField(1, 500);
export const codeField = textField(1, 200);
export const personNameField = textField(2, 60);
export const phoneField = textField(3, 40);

function degreesField(limit: number): z.ZodNumber {
  const rule = `Use a number from -${limit} to ${limit}`;
  return z.number(rule).min(-limit, rule).max(limit, rule);
}
export const latField = degreesField(90);
export const lngField = degreesField(180);

/** Names the first few fields at fault, for a person who has no form to show them on. */
export function describeIssues(error: z.ZodError): string {
  return error.issues
    .slice(0, 3)
    .map((issue) => (issue.path.length > 0 ? `${issue.path.join('.')}: ${issue.message}` : issue.message))
    .join('; ');
}
