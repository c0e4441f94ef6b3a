import { createHash, randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createDiskStorage } from '../../server/src/gateways/diskStorage';
import { createS3Storage } from '../../server/src/gateways/s3Storage';
import { scriptedServer } from './scriptedServer';

const s3Error = (code: string) => `<Error><Code>${code}</Code></Error>`;

async function s3Answering(answer: Parameters<typeof scriptedServer>[0]) {
  const { url, received } = await scriptedServer(answer);
  const storage = createS3Storage({
    endpoint: url,
    bucket: 'photos',
    region: 'us-east-1',
    accessKeyId: 'key',
    secretAccessKey: 'secret',
  });
  return { ...storage, received };
}

function inS3() {
  const objects = new Map<string, Buffer>();
  return s3Answering(({ method, url, body }) => {
    if (method === 'PUT') {
      objects.set(url, body);
      return [200, ''];
    }
    if (method === 'DELETE') {
      objects.delete(url);
      return [204, ''];
    }
    return objects.has(url)
      ? [200, objects.get(url)]
      : [404, s3Error('NoSuchKey')];
  });
}

async function onDisk() {
  const folder = await mkdtemp(join(tmpdir(), 'rumfa-files-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  return createDiskStorage(join(folder, 'not-made-yet'));
}

describe.each([
  ['a folder', onDisk],
  ['an S3 store', inS3],
])('%s', (_name, open) => {
  test('keeps, replaces and removes a file', async () => {
    const storage = await open();
    const [key, bytes] = ['ab/photo-1.webp', randomBytes(200_000)];
    expect(await storage.get(key)).toBeNull();
    await storage.put(key, Buffer.from('first'));
    await storage.put(key, bytes);
    expect((await storage.get(key))?.equals(bytes)).toBe(true);
    await storage.remove(key);
    await storage.remove(key);
    expect(await storage.get(key)).toBeNull();
  });

  test('refuses a key that could lead elsewhere', async () => {
    const storage = await open();
    for (const key of ['../a', 'a/../../b', '/a', 'a?b', '']) {
      await expect(storage.get(key)).rejects.toThrow('not a storage key');
    }
  });
});

test("an S3 upload's signature covers its bytes", async () => {
  const storage = await inS3();
  await storage.put('a.jpg', Buffer.from('photo'));
  expect(storage.received[0]).toMatchObject({
    url: '/photos/a.jpg',
    headers: {
      authorization: expect.stringMatching(
        /^AWS4-HMAC-SHA256 Credential=key\/.*x-amz-content-sha256/,
      ),
      'x-amz-content-sha256': createHash('sha256')
        .update('photo')
        .digest('hex'),
    },
  });
});

test('a busy S3 store is asked again', async () => {
  let calls = 0;
  const storage = await s3Answering(() =>
    calls++ === 0 ? [503, s3Error('SlowDown')] : [200, 'photo'],
  );
  expect(String(await storage.get('a.jpg'))).toBe('photo');
});

test.each([
  [404, 'NoSuchBucket'],
  [403, 'SignatureDoesNotMatch'],
])('%i %s is a fault, not a missing photo', async (status, code) => {
  const storage = await s3Answering(() => [status, s3Error(code)]);
  await expect(storage.get('a.jpg')).rejects.toMatchObject({
    fault: 'unavailable',
  });
});
