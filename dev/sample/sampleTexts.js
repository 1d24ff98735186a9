const ja = {
  road: '国道18号 道路補修工事',
  revetment: '東岸 護岸整備工事',
  drainage: '駅前広場 排水工事',
  contractor: '株式会社サンプル建設',
  measurerName: '山田 太郎',
  subbase: '下層路盤工',
  ditch: '側溝工',
  blocks: 'コンクリートブロック積工',
  elevation: '基準高 ▽',
  width: '幅 w',
  thickness: '厚さ t',
  height: '高さ h',
  slopeLength: '法長 ℓ',
};

export const SAMPLE_TEXTS = {
  en: {
    road: 'Route 18 Road Repair',
    revetment: 'East Bank Revetment',
    drainage: 'Station Square Drainage',
    contractor: 'Example Construction Co.',
    measurerName: 'Taro Yamada',
    subbase: 'Subbase course',
    ditch: 'Side ditch',
    blocks: 'Concrete block wall',
    elevation: 'Elevation ▽',
    width: 'Width w',
    thickness: 'Thickness t',
    height: 'Height h',
    slopeLength: 'Slope length ℓ',
  },
  ja,
  long: {
    ...ja,
    road: '令和8年度 防災・安全交付金（道路メンテナンス）一般国道18号 上田篠ノ井バイパス 千曲市大字八幡地区ほか 道路改良舗装及び排水構造物修繕工事（第2工区）',
    contractor: 'サンプル建設・見本土木・例示道路 特定建設工事共同企業体',
    subbase:
      'アスファルト舗装工（下層路盤工）再生クラッシャラン RC-40 本線上り車線',
    width: '幅 w（道路中心線から左側路肩端部まで・拡幅すり付け区間を含む）',
  },
};
