export const dams = {
  id: 'dams',
  name: {en: 'Dams', ja: 'ダム'},
  rows: [],
};
