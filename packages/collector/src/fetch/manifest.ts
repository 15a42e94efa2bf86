import { readFile } from 'node:fs/promises';
import { array, type InferType, object, string } from 'yup';
import { describeError } from './network';

const captureSchema = object({
  /** Relative to the manifest. */
  file: string().required(),
  url: string().nullable(),
  /** Where `url` redirected to, if it did. */
  finalUrl: string(),
  contentType: string().default(''),
  capturedAt: string().required().datetime({ allowOffset: true }),
  timeZone: string(),
  copy: string(),
});

type Capture = InferType<typeof captureSchema>;

export async function readManifest(file: string): Promise<Capture[]> {
  try {
    return await array(captureSchema)
      .typeError('it must be a list')
      .required()
      .validate(JSON.parse(await readFile(file, 'utf8')));
  } catch (error) {
    const reason = describeError(error).replace(/\s+/g, ' ').slice(0, 200);
    throw new Error(`${file} is not a manifest of captures: ${reason}`, { cause: error });
  }
}
