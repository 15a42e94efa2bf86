import { type Schema, ValidationError } from 'yup';

/** What to show beside a field, by the same schema that the server checks; null if it is valid. */
export function validationError(schema: Schema, value: unknown): string | null {
  try {
    schema.validateSync(value);
    return null;
  } catch (error) {
    if (error instanceof ValidationError) return error.message;
    throw error;
  }
}
