import { createHash } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { AwsV4Signer } from 'aws4fetch';
import { checkedKey, type FileStorage } from './fileStorage';
import {
  sendHttpCall,
  unusableReply,
  type HttpCall,
  type HttpReply,
} from './httpCall';

interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

const RETRY_DELAYS_MS = [200, 400, 800, 1600];

/** Every call here is safe to repeat, and S3 asks that its 5xx be retried. */
async function sendWithRetries(call: HttpCall): Promise<HttpReply> {
  for (const delay of RETRY_DELAYS_MS) {
    const reply = await sendHttpCall(call);
    if (reply.status < 500) {
      return reply;
    }
    // Uploads that failed together must not all come back together.
    await sleep(delay * Math.random());
  }
  return sendHttpCall(call);
}

/** Addresses objects by path, which self-hosted stores all accept. */
export function createS3Storage(settings: S3Settings): FileStorage {
  const { endpoint, bucket, ...credentials } = settings;
  const signingKeys = new Map<string, ArrayBuffer>();

  async function send(
    method: HttpCall['method'],
    key: string,
    body?: Buffer,
  ): Promise<Buffer | null> {
    const url = `${endpoint}/${bucket}/${checkedKey(key)}`;
    const digest = createHash('sha256')
      .update(body ?? '')
      .digest('hex');
    const signed = await new AwsV4Signer({
      ...credentials,
      service: 's3',
      cache: signingKeys,
      method,
      url,
      headers: { 'x-amz-content-sha256': digest },
    }).sign();
    const headers: HttpCall['headers'] = {};
    signed.headers.forEach((value, name) => (headers[name] = value));
    const call = { name: `S3 ${method}`, method, url, headers, body };

    const reply = await sendWithRetries(call);
    if (reply.status < 300) {
      return reply.bytes;
    }
    // A missing bucket is a 404 too, and must not pass for a missing file.
    if (reply.status === 404 && reply.bytes.includes('<Code>NoSuchKey<')) {
      return null;
    }
    throw unusableReply(call, reply);
  }

  return {
    async put(key, bytes) {
      await send('PUT', key, bytes);
    },
    get: key => send('GET', key),
    async remove(key) {
      await send('DELETE', key);
    },
  };
}
