export const temporaryWorks = {
  id: 'temporary-works',
  name: {en: 'Sheet piles and temporary works', ja: '矢板・仮設工'},
  rows: [],
};
