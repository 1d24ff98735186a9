export default {
  title: '略図',
  fromLibrary: '写真から選ぶ',
  sketchCamera: '略図カメラ',
  search: '略図{{sketchCount}}点から検索',
  searchWithoutPack: '略図を検索',
  category: '工種',
  all: 'すべて',
  userSketches: 'マイ略図',
  categories: '工種一覧',
  showCategories: '工種一覧を表示',
  sketchCount: '{{count}}点',
  attached: '設定中の略図',
  detach: '外す',
  detached: '略図を外しました',
  use: 'この略図を使う',
  measuredItems: '測定項目',
  name: '略図名',
  defaultName: '略図 {{dateTime}}',
  rename: '名前を変更',
  locked: {
    title: '略図集 {{sketchCount}}点',
    message: 'アカウント登録で無料。ダウンロード後は圏外でも使えます。',
    action: '登録して使う',
    label: '{{title}}（ロック中）',
  },
  download: {
    label: '略図をダウンロード中',
    progress: '略図をダウンロード中… {{downloadPercent}}%',
    failed: '略図をダウンロードできません',
  },
  noMatch: {
    title: '略図が見つかりません',
    message: '短い語で検索するか、お手元の図面を撮影してください。',
  },
  noUserSketches: {
    title: '自分の略図を追加',
    message:
      '図面を撮影するか画像を選ぶと、ここに保存され、どの測定項目でも使えます。',
  },
  deletion: {
    title: '「{{title}}」を削除しますか？',
    message_zero: '撮影済みの写真の黒板には残ります。',
    message:
      '測定項目{{count}}件から外れます。撮影済みの写真の黒板には残ります。',
  },
  camera: {
    hint: '図面を正面から撮影してください。\n次の画面で切り抜けます。',
    shutter: '図面を撮影',
  },
  crop: {
    title: '切り抜き・回転',
    hint: 'ドラッグかボタンで調整',
    rotate: '回転',
    reset: 'リセット',
    edges: {left: '左', top: '上', bottom: '下', right: '右'},
    trimTitle: '端を切り詰める',
    trim: '{{edge}}を切り詰める',
  },
  errors: {
    sketchImageUnreadable:
      'この画像は開けません。JPEG・PNG・HEICの画像を選んでください。',
  },
};
