export default {
  title: '記録を開けませんでした',
  message: 'データは変更も削除もされていません。',
  restartTitle: 'まずアプリを再起動してください',
  restartMessage:
    'アプリの切り替え画面でSokutenを終了し、もう一度開いてください。多くの場合これで直ります。',
  restoreTitle: '再起動しても直らないとき',
  restoreMessage:
    '読み込める記録はそのまま残し、残りを工事ごとの復旧用コピーから復元します。写真はそのまま残ります。',
  restore: '復旧用コピーから復元',
  confirmTitle: '復旧用コピーから復元しますか？',
  confirmMessage:
    '復旧用コピーは、最後に工事またはアプリを閉じた時点のものです。その後に入力した値を確認してください。',
  confirm: '復元',
  fallbackProjectName: '復元した測定値',
  offerTitle: '「{{name}}」を復元できます',
  offerMessage:
    '一覧にはありませんが、{{date}} の復旧用コピーが端末に残っています。',
  unrecorded: {
    title: '台帳にない写真',
    message:
      '復旧用コピーより後に撮影したため、出力やバックアップには含まれません。1枚ずつ共有して保管し、黒板の値を入力し直してください。',
    share: '共有',
    deleteTitle: 'この写真を削除しますか？',
    deleteMessage: '共有していない場合、この写真はほかに残りません。',
  },
  updateTitle: 'アプリを更新してください',
  updateMessage:
    '記録は新しいバージョンで保存されています。内容はそのまま残っており、更新すると開けます。',
  writeFailedTitle: '最新の変更が保存されていません',
  writeFailedMessage: 'アプリを終了せずに、端末の空き容量を増やしてください。',
};
