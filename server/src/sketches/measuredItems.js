/** symbol is the default, or null for an item that no dimension line shows. */
export function defineItem(symbol, en, ja, unit) {
  return {symbol, name: {en, ja}, unit};
}

const SHARED_ITEMS = {
  elevation: defineItem('▽', 'Elevation', '基準高', 'm'),
  crestElevation: defineItem('▽', 'Crest elevation', '天端高', 'm'),
  width: defineItem('w', 'Width', '幅', 'mm'),
  topWidth: defineItem('w1', 'Top width', '天端幅', 'mm'),
  baseWidth: defineItem('w2', 'Base width', '敷幅', 'mm'),
  baseSlabWidth: defineItem('w2', 'Base slab width', '底版幅', 'mm'),
  bottomWidth: defineItem('w2', 'Bottom width', '底幅', 'mm'),
  innerWidth: defineItem('w', 'Inner width', '内空幅', 'mm'),
  foundationWidth: defineItem('w', 'Foundation width', '基礎幅', 'mm'),
  height: defineItem('h', 'Height', '高さ', 'mm'),
  innerHeight: defineItem('h', 'Inner height', '内空高', 'mm'),
  foundationHeight: defineItem('h', 'Foundation height', '基礎高', 'mm'),
  installationHeight: defineItem('H', 'Installed height', '設置高さ', 'mm'),
  depth: defineItem('h', 'Depth', '深さ', 'mm'),
  burialDepth: defineItem('t', 'Burial depth', '埋設深', 'mm'),
  earthCover: defineItem('H', 'Earth cover', '土被り', 'mm'),
  drillingDepth: defineItem('ℓ', 'Drilling depth', '削孔深さ', 'mm'),
  thickness: defineItem('t', 'Thickness', '厚さ', 'mm'),
  wallThickness: defineItem('t', 'Wall thickness', '壁厚', 'mm'),
  sideWallThickness: defineItem('t', 'Side wall thickness', '側壁厚', 'mm'),
  topSlabThickness: defineItem('t', 'Top slab thickness', '頂版厚', 'mm'),
  baseSlabThickness: defineItem('t', 'Base slab thickness', '底版厚', 'mm'),
  backfillThickness: defineItem('t2', 'Backfill thickness', '裏込厚さ', 'mm'),
  foundationThickness: defineItem('t', 'Foundation thickness', '基礎厚', 'mm'),
  totalLength: defineItem('L', 'Total length', '延長', 'm'),
  length: defineItem('L', 'Length', '長さ', 'mm'),
  memberLength: defineItem('ℓ', 'Member length', '部材長', 'mm'),
  slopeLength: defineItem('ℓ', 'Slope length', '法長', 'mm'),
  embedmentLength: defineItem('L', 'Embedment length', '根入長', 'm'),
  reinforcementLength: defineItem(
    'ℓ',
    'Reinforcement length',
    '控え長さ',
    'mm',
  ),
  diameter: defineItem('D', 'Diameter', '径', 'mm'),
  innerDiameter: defineItem('D', 'Inner diameter', '内径', 'mm'),
  pileDiameter: defineItem('D', 'Pile diameter', '杭径', 'mm'),
  spacing: defineItem('a', 'Spacing', '間隔', 'mm'),
  eccentricity: defineItem('d', 'Eccentricity', '偏心量', 'mm'),
  displacement: defineItem('d', 'Displacement', '変位', 'mm'),
  positionError: defineItem('d', 'Position error', '配置誤差', 'mm'),
  verticality: defineItem('Δ', 'Verticality', '鉛直度', 'mm'),
  inclination: defineItem('θ', 'Inclination', '傾斜', '%'),
  drillingDirection: defineItem('θ', 'Drilling direction', 'せん孔方向', 'deg'),
  gradient: defineItem('i', 'Gradient', '勾配', '%'),
  spanLength: defineItem('L', 'Span length', '支間長', 'm'),
  // A film is thinner than 1 mm, the precision of a difference in mm.
  filmThickness: defineItem(
    't',
    'Film thickness (ratio to target)',
    '塗膜厚（目標塗膜厚比）',
    '%',
  ),
  damLength: defineItem('L', 'Dam length', '堤長', 'm'),
  outerWidth: defineItem('w2', 'Outer width', '外幅', 'mm'),
  notchWidth: defineItem('ℓ', 'Spillway notch width', '水通し幅', 'mm'),
  anchorLength: defineItem('ℓ', 'Anchor length', 'アンカー長', 'mm'),
  flangeWidth: defineItem('w', 'Flange width', 'フランジ幅', 'mm'),
  webHeight: defineItem('h', 'Web height', '腹板高', 'mm'),
  evenness: defineItem(null, 'Evenness', '平坦性', 'mm'),
};

/**
 * Resolves a catalog reference: 'width' keeps the default symbol and
 * 'width:w1' replaces it. categoryItems holds the terms of one category.
 */
export function resolveMeasuredItem(reference, categoryItems = {}) {
  const [key, symbol] = reference.split(':');
  const item = categoryItems[key] ?? SHARED_ITEMS[key];
  if (!item) {
    throw new Error(`Unknown measured item "${key}"`);
  }
  return {...item, symbol: symbol ?? item.symbol};
}
