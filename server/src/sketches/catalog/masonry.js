export const masonry = {
  id: 'masonry',
  name: {en: 'Stone and block masonry', ja: '石・ブロック積'},
  rows: [],
};
