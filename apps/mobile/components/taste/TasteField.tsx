import { lengthOf, MAX_TASTE_LENGTH, tasteInputSchema } from '@arts-events/domain/schemas';
import { validationError } from '../validation';
import { TextField } from '../TextField';

export const tasteError = (text: string) => validationError(tasteInputSchema, { text });

export function TasteField({ text, onChange }: { text: string; onChange: (text: string) => void }) {
  return (
    <TextField
      multiline
      label="Describe your taste"
      placeholder="Jazz, photography and anything by Shakespeare. No opera."
      value={text}
      onChangeText={onChange}
      error={tasteError(text)}
      note={`${lengthOf(text)} / ${MAX_TASTE_LENGTH}`}
    />
  );
}
