import type { ErrorResponse } from '@arts-events/domain/api';
import { Platform } from 'react-native';

const TIMEOUT_MS = 15_000;

/** `busy` is a 429 or a 5xx, and `refused` any other 4xx but 401. */
export type FailureKind = 'offline' | 'timeout' | 'busy' | 'unauthorized' | 'refused';

/** An error as the store keeps it. The message can be shown as it is. */
export interface Failure {
  kind: FailureKind;
  message: string;
}

export class ApiError extends Error implements Failure {
  readonly kind: FailureKind;

  constructor(kind: FailureKind, message: string) {
    super(message);
    this.kind = kind;
  }
}

export function failureOf(error: unknown): Failure {
  if (error instanceof ApiError) return { kind: error.kind, message: error.message };
  return { kind: 'busy', message: 'Something went wrong. Try again in a moment.' };
}

export interface ApiRequest {
  path: string;
  method?: 'GET' | 'POST' | 'PUT' | 'DELETE';
  query?: Record<string, string>;
  body?: object;
}

/** The web build is served by the API's own server, and a phone build is told where that is. */
export function urlOf(path: string): string {
  if (Platform.OS === 'web') return window.location.origin + path;
  const address = process.env.EXPO_PUBLIC_API_URL;
  if (!address) throw new Error('Set EXPO_PUBLIC_API_URL to the server’s address and build again.');
  if (!__DEV__ && !address.startsWith('https://')) {
    throw new Error('A release build needs an https address in EXPO_PUBLIC_API_URL.');
  }
  return address.replace(/\/+$/, '') + path;
}

function kindOf(status: number): FailureKind {
  if (status === 401) return 'unauthorized';
  return status === 408 || status === 429 || status >= 500 ? 'busy' : 'refused';
}

async function errorOf(response: Response): Promise<ApiError> {
  const body = (await response.json().catch(() => null)) as Partial<ErrorResponse> | null;
  const message = body?.message ?? 'The server had a problem. Try again in a moment.';
  return new ApiError(kindOf(response.status), message);
}

/** Throws `ApiError`. Inside the app, go through the store's `callApi`, which adds the token. */
export async function request<Answer = void>(
  { path, method = 'GET', query, body }: ApiRequest,
  token: string | null = null,
): Promise<Answer> {
  const url = urlOf(query ? `${path}?${new URLSearchParams(query)}` : path);
  const deadline = new AbortController();
  const timer = setTimeout(() => deadline.abort(), TIMEOUT_MS);
  try {
    const response = await fetch(url, {
      method,
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body && { 'Content-Type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
      signal: deadline.signal,
    });
    if (!response.ok) throw await errorOf(response);
    return (response.status === 204 ? undefined : await response.json()) as Answer;
  } catch (error) {
    if (error instanceof ApiError) throw error;
    throw deadline.signal.aborted
      ? new ApiError('timeout', 'The server is taking too long to answer.')
      : new ApiError('offline', 'The server can’t be reached. Check your connection.');
  } finally {
    clearTimeout(timer);
  }
}
