export default {
  closeCamera: 'カメラを閉じる',
  takePhoto: '撮影',
  lastPhoto: '直前の写真',
  zoom: 'ズーム：{{zoom}}',
  flash: {
    off: 'フラッシュ：オフ',
    auto: 'フラッシュ：自動',
    on: 'フラッシュ：オン',
    torch: 'フラッシュ：常時点灯',
  },
  flashBadges: {auto: '自動'},
  timer: {
    off: 'セルフタイマー：オフ',
    on: 'セルフタイマー：{{seconds}}秒',
    badge: '{{seconds}}秒',
    stop: 'セルフタイマーを止める',
  },
  orientation: {
    landscape: '横向きで撮影',
    portrait: '縦向きで撮影',
    refused: '端末を回して向きを変えてください。',
  },
  subject: {
    overview: '全景',
    previous: '前の測点',
    next: '次の測点',
    position: '{{number}} / {{total}}',
  },
  problems: {
    denied: {
      title: 'カメラの許可が必要です',
      message:
        '工事写真の撮影にカメラを使います。端末の設定で許可してから戻ってください。入力した値は保存されています。',
    },
    failed: {
      title: 'カメラを起動できません',
      message:
        'ほかのアプリが使用中の可能性があります。そのアプリを閉じて、もう一度お試しください。',
    },
  },
  resolution: {
    title: '撮影サイズ',
    label: '撮影サイズ：{{name}}',
    megapixels: '{{nominalMegapixels}}00万',
    names: {
      cals: 'CALS {{nominalMegapixels}}00万',
      standard: '高画質 {{nominalMegapixels}}00万',
    },
    uses: {cals: '電子納品用', standard: '社内記録用'},
    unsuitable: '電子納品には適さないサイズです',
  },
  location: {
    title: '位置情報',
    switchTitle: '位置情報を記録',
    switchSubtitle: '緯度・経度を写真に書き込みます。',
    states: {
      off: 'GPS オフ',
      searching: '測位中',
      unavailable: '測位不可',
      fixed: 'GPS オン',
    },
    accuracy: 'GPS ±{{accuracy}} m',
    compactAccuracy: '±{{accuracy}} m',
    denied: {
      title: '位置情報が許可されていません',
      message: '写真は位置情報なしで保存されます。',
    },
    unavailable: {
      title: '位置情報を取得できません',
      message: '端末の設定で位置情報をオンにし、Sokutenに許可してください。',
    },
  },
  board: {
    label: '黒板',
    hint: '実測値や文字を修正します',
    tools: '黒板の操作',
    corner: '移動',
    cornerLabel: '次の隅へ移動',
    smaller: '縮小',
    larger: '拡大',
    lock: '固定',
    unlock: '固定解除',
    hide: '非表示',
    show: '表示',
    values: '入力',
    template: '黒板変更',
    loadFailed: '黒板を読み込めませんでした。',
    hidden: '黒板は非表示です。',
    unsupportedCharacters:
      '「{{characters}}」は黒板に表示できません。撮影前に文字を変えてください。',
    unsupportedDiameter:
      '「{{characters}}」は黒板に表示できません。直径には「φ」を使ってください。',
    customLocked:
      'カスタム黒板にはライセンスが必要です。標準の黒板を表示しています。',
  },
  entry: {
    actualValue: '実測値',
    text: '黒板の文字',
    design: '設計値 {{value}}',
    nothingToEnter:
      'この黒板に入力欄はありません。備考のあるテンプレートを選ぶと文字を書けます。',
  },
  review: {
    photo: '保存する写真',
    retake: '撮り直す',
    rotate: '回転',
    saveAndContinue: '保存して続けて撮影',
    saveWithoutLocation: '位置情報なしで保存',
    locating: '測位中…',
    noFix: '測位できませんでした',
    locationOff: '位置情報はオフです',
    recovered: '以前に撮影した未保存の写真です。',
    pointDeleted:
      'この写真の測点は削除されています。保存すると測定項目の全景写真に入ります。',
    postpone: 'あとで保存',
    postponed: {
      title: '写真を未保存のまま残しました',
      message: '次にカメラを開いたときに表示します。',
    },
    discard: '破棄',
    discardTitle: '{{subject}} の写真を破棄しますか？',
    discardMessage: 'この写真はまだ保存されていません。',
    keep: '残す',
    notSaved: '写真は未保存です',
    saved: '{{subject}} の写真を保存しました',
    savedWithoutLocation: '測位できなかったため、位置情報なしで保存しました。',
  },
  unsaved: {
    title: '{{subject}} の写真が未保存です',
    message: '写真は端末に残っています。保存すると写真台帳に入ります。',
    itemDeleted:
      '測定項目が端末にありません。共有して写真を残すか、バックアップを復元してから保存してください。',
    share: '共有',
    later: 'あとで',
    open: '写真を開く',
  },
  errors: {
    captureFailed:
      '撮影できませんでした。端末の空き容量を確認して、撮り直してください。',
  },
};
