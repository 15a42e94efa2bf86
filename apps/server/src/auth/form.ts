import type { FastifyReply } from 'fastify';
import { type AnyObjectSchema, type InferType, ValidationError } from 'yup';
import { type Page, sendPage } from '../pages/layout';

/** Something for the person to put right. The form is shown again, with this beside the field. */
export class FormRefusal extends Error {
  constructor(
    readonly statusCode: number,
    readonly field: 'email' | 'password',
    message: string,
  ) {
    super(message);
  }
}

export interface FormState {
  /** As it was typed. A password is never sent back. */
  email?: string;
  errors?: Partial<Record<string, string>>;
}

interface Form<Schema extends AnyObjectSchema> {
  schema: Schema;
  page(state: FormState): Page;
  submit(values: InferType<Schema>): Promise<FastifyReply>;
}

function refusalOf(error: unknown) {
  if (error instanceof FormRefusal) {
    return { status: error.statusCode, errors: { [error.field]: error.message } };
  }
  if (!ValidationError.isError(error)) throw error;
  const entries = error.inner.map(({ path = '', message }) => [path, message] as const);
  return { status: 400, errors: Object.fromEntries(entries) };
}

export async function submitForm<Schema extends AnyObjectSchema>(
  reply: FastifyReply,
  form: Form<Schema>,
): Promise<FastifyReply> {
  // A repeated field arrives as a list, and counts as not filled in.
  const typed = Object.fromEntries(
    Object.entries(reply.request.body ?? {}).filter(
      ([name, value]) => Object.hasOwn(form.schema.fields, name) && typeof value === 'string',
    ),
  );
  try {
    return await form.submit(await form.schema.validate(typed, { abortEarly: false }));
  } catch (error) {
    const { status, errors } = refusalOf(error);
    const email = typeof typed.email === 'string' ? typed.email : '';
    return sendPage(reply, form.page({ email, errors }), status);
  }
}
