import Mustache from 'mustache';

const ENTITIES = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

// Mustache's default also escapes `/` and `=`, which inflates megabytes of base64 photos.
function escapeMarkup(value) {
  return String(value).replace(/[&<>"']/g, character => ENTITIES[character]);
}

/** Renders a Mustache template of HTML or XML whose attribute values are all quoted. */
export function renderTemplate(template, view) {
  return Mustache.render(template, view, {}, {escape: escapeMarkup});
}
