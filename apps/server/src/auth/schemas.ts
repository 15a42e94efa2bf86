import { OAUTH_CLIENT_ID } from '@arts-events/domain/api';
import { type InferType, object, string } from 'yup';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 200;
const MAX_EMAIL_LENGTH = 254;
const EMAIL_HELP = 'Enter an email address, like name@example.com.';

/** Phone keyboards capitalize the first letter and add a space after a suggestion. */
export const emailSchema = string()
  .typeError(EMAIL_HELP)
  .trim()
  .lowercase()
  .required(EMAIL_HELP)
  .max(MAX_EMAIL_LENGTH, EMAIL_HELP)
  .email(EMAIL_HELP);

const password = string().typeError('Enter a password.').required('Enter a password.');
const newPassword = password
  .min(MIN_PASSWORD_LENGTH, `Use at least ${MIN_PASSWORD_LENGTH} characters.`)
  .max(MAX_PASSWORD_LENGTH, `Use at most ${MAX_PASSWORD_LENGTH} characters.`);

export const signInSchema = object({ email: emailSchema, password });
export const signUpSchema = object({ email: emailSchema, password: newPassword });
export const forgotSchema = object({ email: emailSchema });
export const resetSchema = object({ password: newPassword });

export const authorizationSchema = object({
  response_type: string().required().oneOf(['code']),
  client_id: string().required().oneOf([OAUTH_CLIENT_ID]),
  redirect_uri: string().required(),
  state: string()
    .required()
    .matches(/^[ -~]{1,500}$/),
  code_challenge: string()
    .required()
    .matches(/^[\w-]{43}$/),
  code_challenge_method: string().required().oneOf(['S256']),
  invite: string(),
});

export const sessionInputSchema = object({
  code: string().required(),
  codeVerifier: string().required(),
  redirectUri: string().required(),
});

export type Credentials = InferType<typeof signInSchema>;
export type Authorization = InferType<typeof authorizationSchema>;
export type SessionInput = InferType<typeof sessionInputSchema>;
