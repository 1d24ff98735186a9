/** Set `text` to what the user copied. */
export function createFakeClipboard() {
  const clipboard = {text: '', readText: async () => clipboard.text};
  return clipboard;
}
