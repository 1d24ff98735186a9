export const riverWorks = {
  id: 'river-works',
  name: {en: 'River works and dredging', ja: '河川・浚渫'},
  rows: [],
};
