export const tunnels = {
  id: 'tunnels',
  name: {en: 'Tunnels', ja: 'トンネル'},
  rows: [],
};
