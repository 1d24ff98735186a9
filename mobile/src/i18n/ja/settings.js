export default {
  title: '設定',
  camera: 'カメラ',
  defaultResolution: '撮影サイズ',
  locationHint: '写真に緯度・経度を記録',
  display: '表示',
  theme: '配色',
  themes: {navy: 'ネイビー', daylight: '屋外'},
  language: '言語',
  phoneLanguage: '端末の設定に合わせる',
  other: 'その他',
  account: {
    signedIn: 'ログイン中',
    signedOut: '未ログイン',
    benefit: '無料登録で略図436点',
    sketchCount: '略図{{sketchCount}}点を保存済み',
    signIn: 'ログイン',
  },
  signOut: {
    action: 'ログアウト',
    title: 'ログアウトしますか？',
    message:
      '再ログインするまで略図集はロックされます。ログインには通信が必要です。工事と写真は残ります。',
    messageWithKey:
      '再ログインするまでライセンス機能と略図集はロックされます。ログインには通信が必要です。工事と写真は残ります。',
  },
  deleteAccount: {
    title: 'アカウント削除',
    deleted: '完全に削除されるもの',
    deletedDetail:
      'アカウントと、このアカウントで事務所へ送信したすべてのデータ。アカウントのライセンスキーは再入力が必要になります。',
    kept: 'この端末に残るもの',
    keptDetail: '工事、測定値、写真、測定項目に設定済みの略図',
    passwordHint: '確認のためパスワードを入力してください。',
    confirm: 'アカウントを削除する',
    success: 'アカウントを削除しました',
  },
  about: {
    title: 'Sokutenについて',
    version: 'バージョン {{version}}',
    limits: '発注者へ提出する前に',
    delivery: '電子納品',
    deliveryDetail:
      '国土交通省「デジタル写真管理情報基準」（令和5年3月）に沿って出力します。電子納品チェックシステムでは未確認のため、納品前にチェックしてください。',
    tamperCheck: '改ざんチェック',
    tamperCheckDetail:
      '独自の公開方式（SHA-256）です。J-COMSIAの信憑性確認の認定は受けていないため、発注者の承諾が必要です。',
    blackboardData: '写真内の黒板情報',
    blackboardDataDetail:
      'ライセンスがあると黒板の内容を写真に記録します。他社の写真管理ソフトへの取り込みは未確認です。',
    expressways: '高速道路の工事',
    expresswaysDetail:
      '緯度・経度と写真区分を記録できます。NEXCOの要領への準拠は保証しません。',
    sketches: '略図集',
    sketchesDetail:
      '「出来形管理基準及び規格値」（令和7年3月）の工種に沿った独自の図で、公式の図ではありません。規格値は発注者の基準を入力してください。',
    forms: '出来形管理図表・写真台帳',
    formsDetail:
      '一般的な様式を参考にしています。指定様式の有無は発注者に確認してください。',
    data: 'データの扱い',
    storage: '端末内に保存',
    storageDetail:
      '測定値と写真は、共有または送信したときだけアプリの外へ出ます。工事ごとに定期的にバックアップしてください。',
    crashReports: '障害レポート',
    crashReportsDetail:
      '障害時に技術情報をFirebase Crashlyticsへ送ることがあります。アカウントの番号を含みますが、メールアドレスや写真は含みません。',
  },
};
