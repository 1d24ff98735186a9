export function concatenateBytes(chunks) {
  const byteCount = chunks.reduce((total, chunk) => total + chunk.length, 0);
  const bytes = new Uint8Array(byteCount);
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}
