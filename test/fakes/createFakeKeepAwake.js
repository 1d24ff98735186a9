export function createFakeKeepAwake() {
  const activeTags = new Set();
  return {
    activeTags,
    async activate(tag) {
      activeTags.add(tag);
    },
    async deactivate(tag) {
      activeTags.delete(tag);
    },
  };
}
