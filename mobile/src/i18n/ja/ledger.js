export default {
  overview: '全景',
  share: '共有',
  transfer: '共有・PCへ出力',
  filterLabel: '表示する写真',
  filters: {
    all: 'すべて',
    failed: '不合格',
    attention: '要確認',
    attention_narrow: '要確認',
  },
  warnings: {
    fileMissing: 'ファイルなし',
    altered: '改ざんあり',
    outdated: '撮影後に値変更',
  },
  tamperStates: {ok: '改ざんなし', altered: '改ざんあり', unknown: '判定不可'},
  empty: {
    all: {
      title: '写真はまだありません',
      message:
        '測定画面から測点を撮影すると、工種・測定項目ごとに自動で整理されます。',
    },
    failed: {
      title: '不合格の写真はありません',
      message: '規格値を外れた値の写真はありません。',
    },
    attention: {
      title: '要確認の写真はありません',
      message:
        '改ざんを検知した写真、ファイルのない写真、撮影後に値を変更した写真がここに並びます。',
    },
  },
  menu: {
    label: '写真台帳の操作',
    goToWorkType: '工種へ移動',
    checkAll: '改ざんチェック',
    checkAllHint: 'すべての写真を確認します',
  },
  selection: {
    start: '写真を選択',
    title: '{{count}}枚を選択中',
    hint: '出力・削除する写真をタップ',
    selectAll: 'すべて選択',
    selectAllOf: '{{name}}をすべて選択',
    clear: '選択を解除',
    clearOf: '{{name}}の選択を解除',
    export: '出力',
  },
  deletion: {
    action: '写真を削除',
    photoTitle: '{{label}}のこの写真を削除しますか？',
    title: '写真{{count}}枚を削除しますか？',
    message: '元に戻せません。実測値は残ります。',
    lastPhotoMessage:
      '{{count}}測点の写真がなくなります。元に戻せません。不可視部分は撮り直せないため、よく確認してください。',
    progress: '写真を削除中…',
  },
  check: {
    title: '改ざんチェック',
    again: '再チェック',
    checking: '確認中…',
    checkedAt: '{{time}} に確認',
    incomplete: '確認を完了できません',
    progress: '写真を確認中…',
    photoPassed: 'この写真に改ざんはありません',
    passed: '写真{{count}}枚に改ざんはありません',
    failed: '改ざんまたはファイルなしの写真が{{count}}枚あります',
  },
  viewer: {
    photoOf: '{{label}}の写真',
    previous: '前の写真',
    next: '次の写真',
    zoomIn: '拡大',
    zoomOut: '縮小',
    expand: '全画面表示',
    collapse: '詳細を表示',
    pan: {
      left: '左を見る',
      right: '右を見る',
      up: '上を見る',
      down: '下を見る',
    },
  },
  values: {
    standard: '規格値 {{standard}}',
    design: '設計値 ({{unit}})',
    actual: '実測値 ({{unit}})',
    difference: '差 ({{unit}})',
    current: '現在 {{value}}',
    currentStandard: '現在の規格値 {{standard}}',
  },
  location: {gnss: 'GPS', network: 'ネットワーク', none: '位置情報なし'},
  representative: {
    title: '代表写真',
    badge: '代表',
    hint: '電子納品に反映します',
  },
  notices: {
    repair: '再取込',
    retake: '撮り直す',
    fileMissing: {
      title: '写真のファイルがありません',
      message:
        '以前に共有したファイルを再度取り込むか、バックアップから復元してください。',
    },
    altered: {
      title: '改ざんを検知しました',
      message:
        '撮影後にファイルが変更されています。未編集のファイルがあれば修復できます。',
    },
    editedCopy: {
      title: '改ざんを検知したコピーです',
      message:
        'Sokutenの外で編集されています。原本は置き換えず、測点の写真にも数えません。',
    },
    outdated: {
      title: '撮影後に値を変更',
      message: '黒板は変更前の値です。',
      retakenMessage: '現在の値の写真がほかにあるため、撮り直しは不要です。',
    },
  },
  reimport: {
    title: '写真を再取込',
    hint: '共有したファイルの確認や、失われた写真の修復に',
    photoHint: 'ファイルをこの写真と照合します',
    resultTitle: '再取込の結果',
    outcomes: {
      unaltered: {
        title: '改ざんなし',
        message: '台帳の写真と同一です。追加はしていません。',
      },
      repaired: {
        title: '修復しました',
        message: '未編集の原本です。台帳に戻しました。',
      },
      altered: {
        title: '改ざんあり',
        message:
          '撮影時の写真と一致しません。原本は残し、警告を付けて台帳に追加しました。',
      },
      unmatchedUnaltered: {
        title: '台帳にない写真です',
        message:
          'ファイル単体では改ざんを検知しませんでしたが、この端末に記録がありません。工事のバックアップから復元してください。',
      },
      unmatchedAltered: {
        title: '改ざんあり（台帳にない写真）',
        message:
          '編集されたファイルで、この端末に記録がありません。追加はしていません。',
      },
      unknown: {
        title: '判定不可',
        message:
          'Sokutenの改ざん検知情報がありません。編集で消えた場合は、台帳でその写真を開いてから再度取り込んでください。',
      },
      unreadable: {
        title: 'JPEGとして読み込めません',
        message:
          '途中で切れているか、別の形式です。もう一度コピーしてください。',
      },
      tooLarge: {
        title: 'ファイルが大きすぎます',
        message: 'Sokutenで撮影した写真の大きさではありません。',
      },
    },
  },
  album: {
    title: '工事写真帳',
    layout: 'A4縦・表紙付き\n1ページ3枚',
    limits:
      '写真は縮小して載せ、{{photoCount}}枚ごとにPDFを分けます。複数項目の写真は項目ごとに載せます。',
    workType: '工種',
    fileCount: 'PDF {{count}}個',
    create: 'PDFを作成',
    progress: '写真帳を作成中…',
    readyTitle: '写真帳ができました',
    readyMessage: 'PDFを共有して、印刷または事務所へ送付してください。',
    warningTitle: '写真{{count}}枚に警告が印字されます',
    warningMessage: '提出前に、写真台帳の「要確認」をご覧ください。',
    emptyMessage: '写真を撮影すると、工種ごとに写真帳を作成できます。',
    lockedTitle: '工種ごとの写真帳',
    lockedMessage:
      '1ページ3枚の写真に実測値と略図を添えて、そのまま印刷できるPDFにします。',
  },
};
