/** Names a photo in a sentence: by its point, or by its item when it is an overview. */
export function getSubjectName(snapshot) {
  return snapshot.pointLabel ?? snapshot.rows[0].itemName;
}
