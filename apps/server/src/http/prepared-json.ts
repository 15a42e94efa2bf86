import { promisify } from 'node:util';
import { crc32, gzip } from 'node:zlib';
import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply, FastifyRequest } from 'fastify';
import { recycleBuffer } from './buffer-pool';

const compress = promisify(gzip);
/** A third quicker than the default, for 3% more bytes. */
const GZIP_LEVEL = 5;
const OUTPUT_CHUNK_BYTES = 256 * 1024;

/** An answer that is hashed and compressed once, however many times it is sent. */
export class PreparedJson {
  private readonly etag: string;
  protected gzipped: Promise<Buffer> | undefined;

  constructor(protected readonly body: Buffer) {
    this.etag = `W/"${body.length.toString(36)}-${crc32(body).toString(36)}"`;
  }

  static of(value: unknown): PreparedJson {
    return new PreparedJson(Buffer.from(JSON.stringify(value)));
  }

  /** For a route with `compress: false`. */
  async send({ headers }: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    reply.headers({ etag: this.etag, vary: 'accept-encoding, authorization' });
    if (headers['if-none-match']?.includes(this.etag.slice(2))) return reply.code(304).send();
    reply.type('application/json; charset=utf-8');
    if (!negotiate(headers['accept-encoding'] ?? '', ['gzip'])) return reply.send(this.body);
    this.gzipped ??= compress(this.body, { level: GZIP_LEVEL, chunkSize: OUTPUT_CHUNK_BYTES });
    return reply.header('content-encoding', 'gzip').send(await this.gzipped);
  }
}

/** One person's answer, in a pooled buffer, to be sent once. */
export class SingleUseJson extends PreparedJson {
  override async send(request: FastifyRequest, reply: FastifyReply): Promise<FastifyReply> {
    await super.send(request, reply);
    // Sent as it is, the body may still be in the socket's hands.
    if (this.gzipped) recycleBuffer(this.body);
    return reply;
  }
}
