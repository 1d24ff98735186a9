export default {
  back: '戻る',
  cancel: 'キャンセル',
  clearSearch: '検索をクリア',
  close: '閉じる',
  delete: '削除',
  dismiss: '通知を閉じる',
  done: '完了',
  loading: '読み込み中…',
  moreActions: 'その他の操作',
  openSettings: '設定を開く',
  retry: '再試行',
  save: '保存',
  undo: '元に戻す',
  yesterday: '昨日',
  progressCount: '{{completedCount}} / {{totalCount}}',
  photoCount: '写真{{count}}枚',
  pointCount: '{{count}}測点',
  dateFormats: {
    date: 'YYYY年M月D日',
    dateTime: 'YYYY年M月D日 HH:mm',
    monthAndDay: 'M月D日',
  },
  projectTabs: {
    Measure: '測定',
    Ledger: '写真台帳',
    Report: '管理図表',
    Export: 'CSV出力',
    ProjectSettings: '設定',
  },
  discard: {
    title: '変更を破棄しますか？',
    message: 'この画面で入力した内容は保存されていません。',
    confirm: '破棄',
    cancel: '編集を続ける',
  },
  validation: {
    required: '入力してください。',
    tooLong: '{{limit}}文字以内で入力してください。',
  },
  errors: {
    unexpected:
      '処理できませんでした。端末の空き容量を確認して、もう一度お試しください。',
    storageWriteFailed:
      '保存できませんでした。端末の空き容量を増やして、もう一度お試しください。',
    pointLimitExceeded:
      '「{{name}}」に登録できる測点は{{limit}}点までです。別の測定項目に分けてください。',
    itemTooLarge:
      '「{{name}}」が上限に達しました。不要な写真を削除するか、別の測定項目に分けてください。',
    storeTooLarge:
      'この端末の工事が上限に達しました。完了した工事をバックアップしてから削除してください。',
  },
};
