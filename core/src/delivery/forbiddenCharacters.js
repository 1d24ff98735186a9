// Variant forms that are common in Japanese names, with their JIS X 0208 forms.
// They are only suggested, since a name is its owner's to change.
const SUGGESTED_REPLACEMENTS = {
  髙: '高',
  﨑: '崎',
  '𠮷': '吉',
  德: '徳',
  濵: '浜',
  栁: '柳',
  桒: '桑',
  瀨: '瀬',
  黑: '黒',
  橫: '横',
  緖: '緒',
  增: '増',
  寬: '寛',
  塡: '填',
  剝: '剥',
  Ø: 'φ',
  ø: 'φ',
};

/**
 * Lists each forbidden character of `entries` once, with where it first occurs:
 * `[{character, fieldName, text, photoCount, suggestion}]`.
 */
export function summarizeForbiddenCharacters(entries) {
  const summariesByCharacter = new Map();
  for (const {photo, forbiddenCharacters} of entries) {
    for (const occurrence of forbiddenCharacters) {
      const summary = summariesByCharacter.get(occurrence.character) ?? {
        occurrence,
        photoIds: new Set(),
      };
      summary.photoIds.add(photo.id);
      summariesByCharacter.set(occurrence.character, summary);
    }
  }
  return [...summariesByCharacter.values()].map(({occurrence, photoIds}) => ({
    ...occurrence,
    photoCount: photoIds.size,
    suggestion: SUGGESTED_REPLACEMENTS[occurrence.character] ?? null,
  }));
}
