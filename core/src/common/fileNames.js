// 50 four-byte characters leave room for a date and an extension in a 255-byte name.
const MAX_CHARACTER_COUNT = 50;
const WINDOWS_FORBIDDEN_CHARACTERS = /[\u0000-\u001f<>:"/\\|?*]/g;
const WINDOWS_DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const SURROUNDING_DOTS_AND_SPACES = /^[.\s]+|[.\s]+$/g;

/** Converts `text` to a path segment, without extension, that Windows, iOS and Android accept. */
export function sanitizeFileName(text) {
  const name = Array.from(text)
    .slice(0, MAX_CHARACTER_COUNT)
    .join('')
    .replace(WINDOWS_FORBIDDEN_CHARACTERS, '_')
    .replace(SURROUNDING_DOTS_AND_SPACES, '');
  return name === '' || WINDOWS_DEVICE_NAME.test(name) ? `_${name}` : name;
}
