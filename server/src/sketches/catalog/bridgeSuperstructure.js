export const bridgeSuperstructure = {
  id: 'bridge-superstructure',
  name: {en: 'Bridge superstructure', ja: '橋梁上部'},
  rows: [],
};
