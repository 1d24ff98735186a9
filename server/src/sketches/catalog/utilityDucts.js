export const utilityDucts = {
  id: 'utility-ducts',
  name: {en: 'Utility ducts', ja: '共同溝・電線共同溝'},
  rows: [],
};
