import {CryptoDigestAlgorithm, digest, randomUUID} from 'expo-crypto';

function formatHexByte(byte) {
  return byte.toString(16).padStart(2, '0');
}

export function createCrypto() {
  return {
    createUuid: () => randomUUID(),

    /** Resolves to lowercase hex. */
    async computeSha256(bytes) {
      const hash = await digest(CryptoDigestAlgorithm.SHA256, bytes);
      return Array.from(new Uint8Array(hash), formatHexByte).join('');
    },
  };
}
