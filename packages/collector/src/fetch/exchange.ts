import { once } from 'node:events';
import type { IncomingHttpHeaders } from 'node:http';
import got, { type PlainResponse, TimeoutError } from 'got';
import type { ApiKey } from './api-key';
import type { Agents } from './guard';
import { describeError, FetchError } from './network';

export interface Exchange {
  url: URL;
  headers: Record<string, string | undefined>;
  agents: Agents;
  apiKey: ApiKey;
  maxBytes: number;
  timeoutMs: number;
}

export interface Answer {
  status: number;
  headers: IncomingHttpHeaders;
  /** Empty unless the status is a success. */
  body: Buffer;
}

async function readBody(stream: AsyncIterable<Buffer>, declaredBytes: number, maxBytes: number) {
  const tooLarge = () => new FetchError('refused', `The response is over ${maxBytes / 1e6} MB`);
  if (declaredBytes > maxBytes) throw tooLarge();
  const chunks: Buffer[] = [];
  let bytes = 0;
  for await (const chunk of stream) {
    bytes += chunk.length;
    if (bytes > maxBytes) throw tooLarge();
    chunks.push(chunk);
  }
  return Buffer.concat(chunks);
}

function failureOf(error: unknown, { url, apiKey }: Exchange): FetchError {
  if (error instanceof FetchError) return error;
  if (error instanceof TimeoutError) return new FetchError('unreachable', `${url.host} timed out`);
  const message = apiKey.hide(describeError(error));
  // The filtering agent's errors have no class or code of their own.
  return message.includes('is not allowed. Because')
    ? new FetchError('refused', `${url.host} is a private address`)
    : new FetchError('unreachable', `${url.host} could not be reached: ${message}`);
}

/** One request and its answer. Redirects are left to the caller, which checks each of them. */
export async function exchange(request: Exchange): Promise<Answer> {
  const { url, apiKey, maxBytes } = request;
  const stream = got.stream(apiKey.add(url), {
    agent: request.agents,
    headers: request.headers,
    followRedirect: false,
    throwHttpErrors: false,
    timeout: { request: Math.max(1, request.timeoutMs) },
  });
  try {
    const [{ statusCode: status, headers }] = (await once(stream, 'response')) as [PlainResponse];
    const declaredBytes = Number(headers['content-length']);
    const body = status < 300 ? await readBody(stream, declaredBytes, maxBytes) : Buffer.alloc(0);
    const location = headers.location && apiKey.hide(headers.location);
    return { status, headers: { ...headers, location }, body: apiKey.hideInBody(body) };
  } catch (error) {
    throw failureOf(error, request);
  } finally {
    stream.destroy();
  }
}
