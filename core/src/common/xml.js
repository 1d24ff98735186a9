const XML_ENTITIES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};
const NON_XML_CHARACTER_PATTERN = /[^\t\n\r\u0020-\ufffd]/g;

/** Escapes `text` for an element's content and drops the characters that XML 1.0 forbids. */
export function escapeXml(text) {
  return text
    .replace(NON_XML_CHARACTER_PATTERN, '')
    .replace(/[&<>]/g, character => XML_ENTITIES[character]);
}
