import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import type { Request, Response } from 'express';

const gzip = promisify(zlib.gzip);
const gunzip = promisify(zlib.gunzip);

/** A reply body that was serialised and compressed ahead of the request. */
export class PreparedJson {
  constructor(
    readonly gzippedJson: Buffer,
    readonly etag: string,
  ) {}
}

export async function prepareJson(value: object): Promise<PreparedJson> {
  const gzippedJson = await gzip(JSON.stringify(value));
  return new PreparedJson(gzippedJson, `W/"${hash('sha1', gzippedJson, 'base64url')}"`);
}

export async function parsePreparedJson<Value>(prepared: PreparedJson): Promise<Value> {
  return JSON.parse((await gunzip(prepared.gzippedJson)).toString()) as Value;
}

export async function sendPreparedJson(
  request: Request,
  response: Response,
  prepared: PreparedJson,
): Promise<void> {
  response.set('ETag', prepared.etag).vary('Accept-Encoding');
  if (request.fresh) {
    response.status(304).end();
  } else if (request.acceptsEncodings('gzip')) {
    response.type('json').set('Content-Encoding', 'gzip').send(prepared.gzippedJson);
  } else {
    response.type('json').send(await gunzip(prepared.gzippedJson));
  }
}
