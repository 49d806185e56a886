import { useState } from 'react';
import type * as z from 'zod';

interface FieldBinding {
  value: string;
  error: string | undefined;
  onChangeText(text: string): void;
}

export interface TextForm<Name extends string> {
  values: Record<Name, string>;
  changed: boolean;
  set(name: Name, text: string): void;
  /** Spread over a `Field`. */
  field(name: Name): FieldBinding;
  /** Gives the parsed input, or puts each complaint beside its field and gives nothing. */
  check<Output>(schema: z.ZodType<Output>, input: unknown): Output | undefined;
}

export function useTextForm<Name extends string>(initial: Record<Name, string>): TextForm<Name> {
  const [values, setValues] = useState(initial);
  const [changed, setChanged] = useState(false);
  const [errors, setErrors] = useState<Record<string, string | undefined>>({});

  const set = (name: Name, text: string): void => {
    setValues((before) => ({ ...before, [name]: text }));
    setErrors((before) => ({ ...before, [name]: undefined }));
    setChanged(true);
  };
  return {
    values,
    changed,
    set,
    field: (name) => ({ value: values[name], error: errors[name], onChangeText: (text) => set(name, text) }),
    check: (schema, input) => {
      const parsed = schema.safeParse(input);
      setErrors(Object.fromEntries(parsed.error?.issues.map(({ path, message }) => [String(path[0]), message]) ?? []));
      return parsed.data;
    },
  };
}

/** Blank is not zero. Some keypads offer only a comma for the decimal point. */
export function typedDecimal(text: string): number | undefined {
  return text.trim() === '' ? undefined : Number(text.replace(',', '.'));
}

export function typedWhole(text: string): number | undefined {
  return text.trim() === '' ? undefined : Number(text);
}
