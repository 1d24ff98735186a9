export const bridgeSubstructure = {
  id: 'bridge-substructure',
  name: {en: 'Bridge substructure', ja: '橋梁下部'},
  rows: [],
};
