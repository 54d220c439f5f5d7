import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { expect, test } from 'vitest';
import { serverForTests } from '../support/server';

const api = serverForTests();

test.each([
  ['zstd, br, gzip', 'br', brotliDecompressSync],
  ['gzip, deflate, br, zstd', 'br', brotliDecompressSync],
  ['gzip, deflate', 'gzip', gunzipSync],
])('a client that takes "%s" gets the same reply in %s', async (accepted, encoding, unpack) => {
  for (const url of ['/regions', '/openapi.json']) {
    const plain = await api.app.inject({ url });
    const packed = await api.app.inject({ url, headers: { 'accept-encoding': accepted } });
    expect(packed.headers['content-encoding']).toBe(encoding);
    expect(packed.rawPayload.length).toBeLessThan(plain.rawPayload.length / 2);
    expect(unpack(packed.rawPayload).toString()).toBe(plain.body);
  }
});
