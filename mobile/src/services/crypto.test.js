import {createCrypto} from './crypto.js';

jest.mock('expo-crypto', () => ({
  CryptoDigestAlgorithm: {SHA256: 'SHA-256'},
  digest: (algorithm, bytes) =>
    jest.requireActual('crypto').subtle.digest(algorithm, bytes),
}));

test('resolves to the SHA-256 of "abc" as lowercase hex with leading zeros', async () => {
  const hash = await createCrypto().computeSha256(new Uint8Array([97, 98, 99]));

  expect(hash).toBe(
    'ba7816bf8f01cfea414140de5dae2223b00361a396177a9cb410ff61f20015ad',
  );
});
