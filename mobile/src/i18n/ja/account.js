export default {
  email: 'メールアドレス',
  password: 'パスワード',
  showPassword: 'パスワードを表示',
  hidePassword: 'パスワードを隠す',
  welcome: {
    headline: '測った値が、\nそのまま黒板に。',
    benefit: '無料登録で略図436点が使えます。',
    tabs: {register: '新規登録', signIn: 'ログイン'},
    submit: {register: 'アカウントを作成', signIn: 'ログイン'},
    success: {register: 'アカウントを作成しました', signIn: 'ログインしました'},
    passwordHint: '8文字以上',
    forgottenPassword:
      'パスワードを忘れた場合は、ライセンスキーの発行元に再設定を依頼してください。',
    skip: 'スキップ',
  },
  sessionExpired: {
    title: 'ログアウトされました',
    message: '工事データは残っています。設定からもう一度ログインしてください。',
  },
  license: {
    title: 'ライセンス',
    key: 'ライセンスキー',
    newKey: '新しいライセンスキー',
    keyHint:
      'キーは事務所に確認してください。空白・ハイフン・大文字小文字は区別しません。',
    newKeyHint: '新しいキーが認証されるまで、現在のキーは残ります。',
    signIn: 'ログインしてアカウントのキーを使う',
    replaceKey: '別のキーを入力',
    paste: '貼り付け',
    activate: '認証する',
    activated: 'ライセンスは有効です',
    statuses: {
      none: '未登録',
      active: '有効',
      overdue: '要確認',
      expired: '期限切れ',
      invalid: '無効',
    },
    summaries: {
      none: 'タップしてキーを入力',
      active: '圏外でも{{lockDate}}まで有効',
      overdue: '{{lockDate}}からロック中',
      expired: '{{expiryDate}}に終了',
      invalid: 'このキーは認証されませんでした',
    },
    advice: {
      overdue:
        '30日間キーを確認できていません。電波の届く場所で確認するとロックが解除されます。データは残っています。',
      expired:
        '更新後に再確認するか、別のキーを入力してください。データは残っています。',
    },
    validUntil: '有効期限',
    lastChecked: '最終確認',
    checkNow: '今すぐ確認',
    checkResult: 'キーを確認しました：{{status}}',
    owners: {account: 'アカウントに紐付け済み', phone: 'この端末のみ'},
    features: {
      title: 'ライセンスで使える機能',
      blackboards: 'カスタム黒板',
      blackboardsDetail: '欄や罫線を自由に配置',
      office: 'PCへ送る',
      officeDetail: '写真と測定値を事務所へ送信',
      album: '工事写真帳',
      albumDetail: '工種ごとのPDFを作成',
      delivery: '電子納品',
      deliveryDetail: '写真情報とPHOTO.XMLを出力',
      freeFeatures:
        '測定、撮影、33種類の黒板、出来形管理図表、CSV、バックアップはライセンスなしで使えます。',
    },
    link: {
      reason: '事務所への送信には、キーとアカウントの紐付けが必要です。',
      action: '紐付け',
      title: 'キーを紐付けますか？',
      message:
        'この端末のキーをアカウントに紐付けると、{{email}}から事務所へ送信でき、別の端末でもキーを使えます。ログアウトすると、この端末からキーが外れます。',
      confirm: '紐付ける',
      cancel: 'あとで',
    },
    remove: {
      action: '解除',
      title: 'この端末のキーを解除しますか？',
      message:
        'ライセンス機能はロックされます。工事・写真・カスタム黒板は残ります。',
    },
  },
  lock: {
    none: 'ライセンスキーが必要です',
    invalid: '有効なキーが必要です',
    expired: 'ライセンスが期限切れです',
    overdue: '30日間キーが未確認です',
    enterKey: 'キー入力',
    checkKey: 'キー確認',
  },
  crash: {
    title: '画面を表示できません',
    message:
      '保存済みの測定値と写真は端末に残っています。工事一覧に戻って作業を続けてください。',
    restart: '工事一覧に戻る',
  },
  errors: {
    offline: 'オフラインです。電波の届く場所でやり直してください。',
    requestTimeout: 'サーバーから応答がありません。もう一度お試しください。',
    serverError:
      'サーバーで問題が起きています。しばらくしてからお試しください。',
    rateLimited: '試行回数が多すぎます。15分後にお試しください。',
    sessionInvalid:
      'ログアウトされています。ログインしてからやり直してください。',
    credentialsInvalid: 'メールアドレスまたはパスワードが違います。',
    emailRequired: 'メールアドレスを入力してください。',
    emailInvalid: 'name@example.com の形式で入力してください。',
    emailTaken: 'このメールアドレスは登録済みです。ログインしてください。',
    passwordRequired: 'パスワードを入力してください。',
    passwordTooShort: '8文字以上にしてください。',
    passwordTooLong: '半角72文字（全角24文字）以内にしてください。',
    passwordIncorrect: 'パスワードが違います。',
    licenseKeyRequired: 'ライセンスキーを入力してください。',
    licenseKeyMalformed: 'キーは英数字16文字です。入力内容を確認してください。',
    licenseKeyInvalid: 'このキーは無効です。入力内容を確認してください。',
    licenseKeyExpired: '期限切れです。更新を依頼してください。',
    licenseRequired:
      'アカウントに有効なライセンスキーが必要です。設定でキーを入力するか紐付けてください。',
  },
};
