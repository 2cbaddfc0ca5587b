import { fieldErrors } from '@evenhouse/core/locales/fieldErrors';
import { parseAmount } from '@evenhouse/core/money/parseAmount';
import { useRef, useState } from 'react';
import type * as z from 'zod';
import { ApiError } from '../api/client';
import { currentLocale, t } from '../locales';
import { errorMessage } from '../services/errorMessage';

type Errors = Record<string, string | undefined>;

export interface InputTools<Values> {
  /** The minor units typed in a field. Bad text becomes that field's error and stops the submit. */
  readAmount: (name: keyof Values & string, currency: string) => number;
  /** Stops the submit with a message beside a field. */
  reject: (name: keyof Values & string, message: string) => void;
}

interface FormOptions<Values, Schema extends z.ZodType> {
  /** Name them as the schema does, so that its errors and the server's find their fields. */
  initial: Values;
  schema: Schema;
  /** Turns what was typed into what the schema takes. */
  toInput?: (values: Values, tools: InputTools<Values>) => unknown;
  /** What it throws is shown: beside the fields that it names, or else as `error`. */
  onSubmit: (input: z.output<Schema>, values: Values) => unknown;
}

export interface Form<Values> {
  values: Values;
  set: (changes: Partial<Values>) => void;
  /** `<TextField label="…" {...form.field('title')} />` */
  field: <Name extends keyof Values & string>(
    name: Name,
  ) => { value: Values[Name]; onChange: (value: Values[Name]) => void; error?: string };
  errors: Errors;
  /** A failure that belongs to no field: `<Notice message={form.error} />`. */
  error?: string;
  dirty: boolean;
  submitting: boolean;
  submit: () => Promise<void>;
  /** Starts again from these values, or from the first ones. */
  reset: (values?: Values) => void;
}

const WHOLE_FORM = '';

/** `shares.0.weight` belongs to the field `shares`; a path that is no field's, to the whole form. */
function byField(messages: Record<string, string>, values: object): Errors {
  const errors: Errors = {};
  for (const [path, message] of Object.entries(messages)) {
    const [name = WHOLE_FORM] = path.split('.');
    errors[name in values ? name : WHOLE_FORM] ??= message;
  }
  return errors;
}

function messagesOf(error: unknown): Record<string, string> {
  const fields = (error instanceof ApiError && error.fields) || {};
  return Object.keys(fields).length > 0 ? fields : { [WHOLE_FORM]: errorMessage(error) };
}

function inputTools<Values>(values: Values, rejected: Errors): InputTools<Values> {
  return {
    reject: (name, message) => {
      rejected[name] = message;
    },
    readAmount: (name, currency) => {
      const amount = parseAmount(String(values[name]), { currency, locale: currentLocale() });
      if (amount.ok) return amount.minor;
      rejected[name] = t(`errors.${amount.problem}`);
      return 0;
    },
  };
}

export function useForm<Values extends object, Schema extends z.ZodType>({
  initial,
  schema,
  toInput,
  onSubmit,
}: FormOptions<Values, Schema>): Form<Values> {
  const [start, setStart] = useState(initial);
  const [values, setValues] = useState(initial);
  const [errors, setErrors] = useState<Errors>({});
  const [submitting, setSubmitting] = useState(false);
  // A submit may follow a change, or another submit, before React has rendered either.
  const live = useRef({ values, submitting });

  const set = (changes: Partial<Values>): void => {
    live.current.values = { ...live.current.values, ...changes };
    setValues(live.current.values);
    setErrors((shown) =>
      Object.fromEntries(
        Object.entries(shown).filter(([name]) => name !== WHOLE_FORM && !(name in changes)),
      ),
    );
  };

  const submit = async (): Promise<void> => {
    if (live.current.submitting) return;
    const typed = live.current.values;
    const rejected: Errors = {};
    const input = schema.safeParse(toInput ? toInput(typed, inputTools(typed, rejected)) : typed);
    const invalid = input.success ? {} : byField(fieldErrors(input.error, t), typed);
    if (Object.keys(rejected).length > 0) {
      return setErrors({ ...invalid, [WHOLE_FORM]: undefined, ...rejected });
    }
    setErrors(invalid);
    if (!input.success) return;

    live.current.submitting = true;
    setSubmitting(true);
    try {
      await onSubmit(input.data, typed);
    } catch (error) {
      setErrors(byField(messagesOf(error), typed));
    } finally {
      live.current.submitting = false;
      setSubmitting(false);
    }
  };

  return {
    values,
    set,
    field: (name) => ({
      value: values[name],
      onChange: (value) => {
        const changes: Partial<Values> = {};
        changes[name] = value;
        set(changes);
      },
      error: errors[name],
    }),
    errors,
    error: errors[WHOLE_FORM],
    dirty: JSON.stringify(values) !== JSON.stringify(start),
    submitting,
    submit,
    reset: (next = start) => {
      setStart(next);
      set(next);
    },
  };
}
