import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { negotiate } from '@fastify/accept-negotiator';
import type { FastifyReply } from 'fastify';

/** A response body that is serialized, compressed and hashed once for many requests. */
export interface EncodedJson {
  body: Buffer;
  gzipBody: Buffer;
  etag: string;
}

export function encodeJson(value: unknown): EncodedJson {
  const body = Buffer.from(JSON.stringify(value));
  const hash = createHash('sha1').update(body).digest('base64url');
  // Weak, because both encodings share it.
  return { body, gzipBody: gzipSync(body), etag: `W/"${hash}"` };
}

export function sendEncodedJson(
  reply: FastifyReply,
  { body, gzipBody, etag }: EncodedJson
): FastifyReply {
  reply.type('application/json; charset=utf-8');
  reply.headers({ etag, 'cache-control': 'no-cache', vary: 'accept-encoding' });

  const acceptsGzip = negotiate(reply.request.headers['accept-encoding'] ?? '', ['gzip']);
  return acceptsGzip ? reply.header('content-encoding', 'gzip').send(gzipBody) : reply.send(body);
}
