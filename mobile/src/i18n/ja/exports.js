export default {
  tabs: {csv: 'CSV', transfer: 'PCへ送る', history: '履歴'},
  rowCount: '{{count}}行',
  archives: {
    share: '共有',
    shared: '共有済み',
    shareFile: '{{fileName}}を共有',
    sharePart: '{{partNumber}}個目を共有（全{{partCount}}個）',
  },
  csv: {
    changeProject: '工事を変更',
    selectAll: 'すべて選択',
    selectAllOf: '{{name}}をすべて選択',
    clear: '選択を解除',
    clearOf: '{{name}}の選択を解除',
    wholeProject: '工事全体',
    nothingSelected: '測定項目を1つ以上選んでください。',
    export: 'CSVを出力',
    emptyTitle: '出力する測点がありません',
    emptyMessage:
      '1測点が1行になり、表計算ソフトにそのまま貼り付けられます。先に測点を追加してください。',
  },
  contents: {
    photos: '写真',
    points: '測点',
    size: '容量',
    altered: '改ざんを検知した写真が{{count}}枚あります',
    alteredMessage: '警告を付けたまま出力します。',
    missing: 'ファイルのない写真が{{count}}枚あります',
    missingMessage: '黒板の記載内容だけを出力します。',
  },
  progress: {
    preparing: '準備中…',
    verifying: '写真を確認中…',
    packing: '写真をまとめています…',
    uploading: '送信中…',
    confirming: '受信の確認を待っています…',
    restoring: '復元中…',
    keepOpen: '終わるまでSokutenを開いたままにしてください。',
    keepOpenForPart:
      '{{partCount}}個中{{partNumber}}個目のファイルです。終わるまでSokutenを開いたままにしてください。',
  },
  transfer: {
    title: '共有・PCへ出力',
    lockedMessage:
      'ライセンスキーがあれば、写真・測定値・黒板情報を工種別にPCの写真台帳へ送れます。',
    contents: '送信内容',
    destination: '送信方法',
    office: 'Sokuten Office',
    officeHint: 'PCの写真台帳へ直接届きます。通信が必要です。',
    share: 'zipファイル',
    shareHint: 'クラウドやメールで渡します。',
    upload: 'Sokuten Officeへ送信',
    signIn: 'ログインして送信',
    linkKey: 'キーをアカウントに紐付ける',
    failedTitle: '送信できませんでした。データは端末に残っています。',
    createZip: 'zipファイルを作成',
    readyTitle: '共有の準備ができました',
    readyMessage: '{{count}}個のファイルをPCへ渡します。',
    sentTitle: 'Sokuten Officeへ送信しました',
    sentMessage: 'PCで次のアドレスを開き、ログインしてください。',
  },
  uploadNotice: {
    title: '送信した内容を見られる人',
    message:
      'あなたと、同じライセンスキーを登録したすべてのアカウントが、Sokuten Officeで写真・測定値・位置情報を見られます。削除できるのはあなただけです。',
    confirm: '送信',
  },
  otherExports: {
    title: 'その他の出力',
    album: '工事写真帳',
    albumHint: '工種ごとのPDF（1ページ3枚）',
    delivery: '電子納品',
    deliveryHint: '発注者に提出するPHOTOフォルダ',
  },
  history: {
    emptyTitle: '出力の履歴はありません',
    emptyMessage:
      'CSVの出力とPCへの送信がここに並びます。失敗したものは再試行できます。',
    csv: 'CSV',
    office: 'Sokuten Office',
    share: 'zipファイル',
    pending: '処理中',
    done: '完了',
    failed: '失敗',
    canceled: '中止',
    retryJob: '{{title}}を再試行',
  },
  backup: {
    title: '工事をバックアップ',
    never: 'バックアップ未実施',
    last: '最終バックアップ {{date}}',
    neverMessage:
      '端末をなくしたり壊したりすると、この工事の写真と測定値も失われます。',
    outdatedMessage: 'その後に変更があります。',
    outdatedSummary: '最終バックアップ {{date}}（その後に変更あり）',
    currentMessage: '測定値と写真に変更はありません。',
    contents: '保存する内容',
    steps: {
      create: 'バックアップを作る',
      createHint:
        '測定値・写真・略図・黒板をすべてまとめます。アカウントもライセンスも不要です。',
      save: '端末の外に保存する',
      saveHint:
        'クラウドやPCへ共有します。工事一覧の「工事を復元」で元に戻せます。',
      confirm: '届いたことを確かめる',
      confirmHint:
        '保存できたかどうかはアプリから分かりません。保存先で確かめてください。',
    },
    create: 'バックアップを作成',
    confirm: '保存を確認しました',
    fileNameSuffix: 'バックアップ',
    confirmed: 'バックアップを記録しました',
  },
  restore: {
    title: '工事を復元',
    introTitle: 'バックアップから復元',
    introMessage:
      'zipファイルを選んでください（複数選択できます）。この端末にないものだけを追加し、上書きはしません。',
    choose: 'バックアップを選ぶ',
    chooseMore: '追加で選ぶ',
    open: '工事を開く',
    restored: '復元しました',
    partlyRestored: '一部を復元しました',
    unchanged: 'すでに端末にあります',
    added: 'この端末に追加',
    addedItems: '測定項目',
    missingParts: '全{{partCount}}個のうち{{partNumbers}}個目が残っています',
    partSeparator: '、',
    missingPartsMessage:
      '写真は各ファイルに分かれています。順番は自由です。以前に復元したものは不要です。',
    alteredMessage: '写真台帳の「要確認」で確かめられます。',
    failedFile: '{{fileName}}は復元できませんでした',
    differences: 'バックアップと異なる値が{{count}}件あります',
    differencesMessage: 'この端末の値を残しました。',
    backupValue: '保存時 {{value}}',
    fields: {
      designValue: '設計値',
      actualValue: '実測値',
      standardMin: '規格値の下限',
      standardMax: '規格値の上限',
    },
  },
  errors: {
    exportInterrupted: '出力が途中で止まりました。',
    exportSelectionDeleted:
      '出力の対象は削除されています。新しく出力してください。',
    freeSpaceInsufficient:
      '空き容量が足りません。あと{{missingMegabytes}} MB空けてください。Sokutenを再起動すると、以前の出力ファイルは消去されます。',
    packageDamaged:
      'ファイルが壊れているか、途中で切れています。もう一度コピーまたはダウンロードしてください。',
    packageForeign:
      'Sokutenのファイルではありません。Sokutenで作成したzipを、展開せずに選んでください。',
    packageTooLarge: 'ファイルがSokutenで扱える大きさを超えています。',
    packageVersionUnsupported:
      '新しいバージョンのSokutenで作成されたファイルです。更新してからお試しください。',
    restoreUnitConflict:
      '「{{itemName}}」の単位がバックアップと異なります。単位を戻すか測定項目を削除してから、もう一度お試しください。',
    storageQuotaExceeded:
      'Sokuten Officeの保存容量がいっぱいです。古い受信データを削除してから再試行してください。',
    transferConflict:
      'Sokuten Officeにこれより新しいデータがあります。端末の日時を確認してください。',
    transferIncomplete:
      '先に送ったファイルがSokuten Officeにありません。再試行するとすべて送り直します。',
  },
};
