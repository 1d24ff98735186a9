export default {
  title: '電子納品',
  locked: {
    title: '提出用の写真データ',
    message:
      '写真を事前にチェックし、PHOTO.XMLと参考図を含むPHOTOフォルダを作成します。',
  },
  empty: {
    title: '納品する写真がありません',
    message: 'CALSサイズで測点を撮影してから、もう一度開いてください。',
  },
  verificationFailed: '確認を完了できません',
  summary: {
    included: '納品する写真',
    excluded: '除外',
    representative: '代表写真',
  },
  passed: {
    title: '問題は見つかりませんでした',
    message: '改ざん・画素数・撮影後の値の変更・使用文字を確認しました。',
  },
  truncated: {
    title: '写真{{count}}枚の記載を短縮します',
    message:
      'PHOTO.XMLの各項目は全角127文字までです。黒板の記載は変わりません。',
  },
  problems: {
    fileMissing: {
      title: 'ファイルなし',
      message: '写真を開いて再度取り込むか、バックアップから復元してください。',
    },
    altered: {
      title: '改ざんあり',
      message:
        '編集された写真は納品できません。未編集のファイルを再度取り込むと修復できます。',
    },
    forbiddenCharacters: {
      title: '使用できない文字',
      message: '基準で認められていない文字です。置き換えると納品できます。',
    },
    standardSize: {
      title: '高画質サイズの写真',
      message:
        '納品は100万～300万画素です。可能ならCALSサイズで撮り直してください。',
    },
    outdated: {
      title: '撮影後に値を変更',
      message:
        '黒板の値が出来形管理図表と一致しません。可能なら撮り直してください。',
    },
  },
  excludedCount: '{{count}}枚を除外',
  acceptedCount: '{{count}}枚を納品',
  accept: 'このまま納品する',
  acceptHint: '発注者の承諾がある場合のみ',
  hasSubstitute: 'この測点は別の写真を納品します',
  retake: '撮り直す',
  open: '開く',
  showAll: '{{photoCount}}枚すべて表示',
  fields: {
    constructionType: '工種',
    middleClassification: '種別',
    smallClassification: '細別',
    shootingSpot: '測点',
    title: '写真タイトル',
    controlValues: '施工管理値',
    contractorRemarks: '黒板の記載',
    sketchTitle: '略図名',
  },
  replacement: {
    title: '「{{character}}」を置き換える',
    scope: 'PHOTO.XMLだけに適用し、写真は変更しません。',
    label: '置き換え後の文字',
    hint: '空欄にすると、この文字を省きます。',
    notAllowed:
      'この文字も使用できません。一般的な漢字やかなを入力してください。',
    action: '置換',
    change: '変更',
    inUse: '「{{character}}」は「{{replacement}}」と記載',
    dropped: '「{{character}}」は省略',
  },
  media: {
    title: '電子媒体',
    cd: 'CD-R',
    dvd: 'DVD-R',
    hint: '1枚に収まらないときは、メディア番号ごとのzipファイルに分けます。',
  },
  standard: {
    title: 'デジタル写真管理情報基準（令和5年3月）の形式',
    message:
      '提出前に発注者のチェックシステムで確認してください。改ざんチェックはJ-COMSIAの認定を受けていないため、発注者の承諾が必要です。',
  },
  export: '写真{{count}}枚を出力',
  progress: 'PHOTOフォルダを作成中…',
  ready: {
    title: '納品データができました',
    oneMedium: 'PCでzipを展開し、PHOTOフォルダを電子成果品に加えてください。',
    severalMedia:
      '1ファイルが媒体1枚分です（メディア番号順）。PCで展開し、各媒体にPHOTOフォルダを加えてください。',
  },
  errors: {
    deliveryPhotoChanged:
      'チェック後に写真のファイルが変わりました。上の一覧を確認して、もう一度出力してください。',
  },
};
