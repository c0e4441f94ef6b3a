import { z } from 'zod';
import { createRecords } from '../../src/shared/services/records';
import { memoryDevice } from './support/memoryDevice';

const note = { name: 'note', version: 1, schema: z.string() };

function setUp() {
  const { storage, stored } = memoryDevice();
  return { records: createRecords(storage), stored };
}

test.each([
  ['three-byte letters', '₦ọ'.repeat(400_000)],
  ['emoji', '🧵'.repeat(300_000)],
  ['emoji, one place on', `a${'🧵'.repeat(300_000)}`],
])(
  'a large record of %s is stored in whole characters under 500 kB',
  async (_kind, value) => {
    const { records, stored } = setUp();
    await records.write('seller', note, value);

    for (const [key, part] of stored) {
      expect(Buffer.byteLength(part)).toBeLessThanOrEqual(500_000);
      stored.set(key, Buffer.from(part).toString());
    }
    expect((await records.read('seller', note)) === value).toBe(true);
  },
);

test('a record that shrinks leaves no parts behind', async () => {
  const { records, stored } = setUp();
  await records.write('seller', note, 'a'.repeat(500_000));
  await records.write('seller', note, 'short');
  expect([...stored.keys()]).toEqual(['seller/note', 'seller/note#0']);
});

test('a record of another version or shape, or a damaged one, reads as missing', async () => {
  const { records, stored } = setUp();
  await records.write('seller', note, 'kept');

  expect(await records.read('seller', { ...note, version: 2 })).toBeNull();
  expect(await records.read('seller', { ...note, schema: z.int() })).toBeNull();
  stored.set('seller/note#0', '{"version":1,"val');
  expect(await records.read('seller', note)).toBeNull();
});

test("clearing a seller takes a write still under way, and nobody else's records", async () => {
  const { records } = setUp();
  await records.write('seller-2', note, 'theirs');
  await Promise.all([
    records.write('seller', note, 'mine'),
    records.clear('seller'),
  ]);

  expect(await records.read('seller', note)).toBeNull();
  expect(await records.read('seller-2', note)).toBe('theirs');
});
