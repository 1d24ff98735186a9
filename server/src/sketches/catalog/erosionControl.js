export const erosionControl = {
  id: 'erosion-control',
  name: {en: 'Erosion control', ja: '砂防'},
  rows: [],
};
