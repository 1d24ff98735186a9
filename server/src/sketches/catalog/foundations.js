export const foundations = {
  id: 'foundations',
  name: {en: 'Foundations', ja: '基礎工'},
  rows: [],
};
