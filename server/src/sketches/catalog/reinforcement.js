export const reinforcement = {
  id: 'reinforcement',
  name: {en: 'Reinforcement', ja: '鉄筋工'},
  rows: [],
};
