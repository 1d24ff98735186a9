import {registrationSchema, PACKAGE_LIMITS, REPORT_TEXTS} from '@sokuten/core';

import {formatMegabytes} from '../views/formatters.js';

const minPasswordLength = registrationSchema.shape.password.minLength;
const partSize = formatMegabytes(PACKAGE_LIMITS.partByteCount);

function formatPhotoCount(count) {
  return `写真${count}枚`;
}

export const ja = {
  terms: REPORT_TEXTS.ja,
  formatPhotoCount,
  cancel: 'キャンセル',
  navigation: {
    projects: '工事一覧',
    import: '取り込み',
    license: 'ライセンス',
    otherLanguage: 'English',
    themes: {navy: 'ネイビーに切り替え', daylight: 'デイライトに切り替え'},
    previous: '前へ',
    next: '次へ',
    back: '戻る',
    backToProjects: '工事一覧に戻る',
  },
  account: {
    tagline: '現場の写真を、そのまま台帳へ。',
    introduction: '現場から届いた写真を確認し、工事写真帳を印刷できます。',
    signIn: 'ログイン',
    register: 'アカウントを作成',
    signOut: 'ログアウト',
    email: 'メールアドレス',
    password: 'パスワード',
    passwordHint: `${minPasswordLength}文字以上`,
    forgottenPassword:
      'パスワードを忘れた場合は、社内の管理者に再設定を依頼してください。',
  },
  transfers: {
    title: '受信した工事',
    sender: '送信者',
    received: '受信日時',
    status: '状態',
    parts: '受信ファイル',
    complete: '受信完了',
    formatAlteredCount: count => `改ざんあり ${count}枚`,
    formatMissingFileCount: count => `ファイルなし ${count}枚`,
    formatMissingParts: (numbers, count) =>
      `全${count}個中 ${numbers.join('、')}個目が未受信`,
    missingPartsAdvice:
      '一部の写真がまだ届いていません。送信者に再送を依頼するか、不足しているファイルを取り込んでください。',
    emptyTitle: '受信した工事はまだありません',
    emptyMessage:
      'スマートフォンの写真台帳で「共有・PCへ出力」から送信すると、ここに表示されます。ファイルで受け取ったデータも取り込めます。',
  },
  ledger: {
    tab: '写真',
    items: '工種と測定項目',
    alteredPhotos: '改ざんを検知した写真',
    emptyTitle: '写真はありません',
    emptyMessage:
      'ほかの測定項目を選ぶか、撮影後にもう一度送信するよう現場に依頼してください。',
  },
  photo: {
    blackboard: '黒板',
    details: '写真情報',
    tamperCheck: '改ざんチェック',
    tamperCheckNote: '受信時にサーバーで確認',
    tamperStates: {
      ok: '改ざんなし',
      altered: '改ざんあり',
      unknown: 'ファイルなし',
    },
    alteredAdvice:
      '撮影時に保存されたファイルと一致しません。原本の再送か撮り直しを現場に依頼してください。',
    outdatedAdvice:
      '黒板の値が出来形管理図表と一致しません。この測点の新しい写真を使ってください。',
    missingAdvice:
      '送信した時点で、スマートフォンにファイルがありませんでした。',
    judgements: {pass: '合格', fail: '不合格', pending: '未判定'},
    noLocation: '位置情報なし',
    locationSources: {gnss: 'GPS', network: 'ネットワーク'},
    modes: {cals: 'CALS', standard: '標準'},
    download: '原本をダウンロード',
  },
  documents: {
    tab: '帳票・ダウンロード',
    heading: '工事写真帳と出来形管理図表',
    album: '工事写真帳',
    reportForm: '出来形管理図表',
    noPhotos: '写真なし',
    empty: 'この工事には測定項目がまだありません。',
    print: '印刷・PDFに保存',
    loading: '読み込み中…',
  },
  downloads: {
    heading: 'ダウンロード',
    csv: '測定結果（CSV）',
    csvNote: '全測点を表計算ソフトで開けます',
    package: '受信データの原本（ZIP）',
    formatPartName: (number, count) => `受信データの原本 ${number}/${count}`,
    missing: '未受信',
  },
  deletion: {
    action: '受信データを削除',
    formatQuestion: ({name, photoCount}) =>
      `「${name}」と${formatPhotoCount(photoCount)}を削除しますか？`,
    consequence:
      '全員の Sokuten Office から削除され、元に戻せません。スマートフォンの工事データは残ります。',
  },
  import: {
    title: 'ファイルを取り込む',
    introduction:
      'スマートフォンからメール、クラウド、ケーブルで受け取った ZIP ファイルを取り込みます。',
    dropFiles: 'ここに ZIP ファイルをドロップ',
    chooseFiles: 'ファイルを選択',
    limits: `複数選択できます（1ファイル ${partSize} まで）`,
    visibility:
      '取り込んだデータは、同じライセンスキーを持つ全員が閲覧できます。',
    waiting: '待機中',
    uploading: 'アップロード中…',
    checking: '写真を確認中…',
    done: '取り込みました',
    pending: '分割ファイルの1つとして取り込みました',
    canceled: 'キャンセルしました',
    offline: 'サーバーに接続できません。接続を確認して再試行してください。',
    retry: '再試行',
    open: '工事を開く',
    lockedTitle: '取り込みには有効なライセンスが必要です',
    lockedMessage: '現場のスマートフォンと同じキーを入力してください。',
  },
  license: {
    introduction:
      'ライセンスキーが現場と事務所をつなぎます。同じキーで送信された工事を閲覧できます。',
    current: '現在のライセンス',
    noKey: 'キーは未入力です',
    expiry: '有効期限',
    key: 'ライセンスキー',
    enterKey: 'キーを入力',
    submit: 'このキーを使う',
    replacementNote:
      '別のキーに変更すると、現在のキーでほかの人が送信した工事は閲覧できなくなります。',
    statuses: {
      none: '未登録',
      active: '有効',
      expired: '期限切れ',
      invalid: '無効',
    },
    descriptions: {
      none: '会社のライセンスキーを入力すると、現場から送信された工事を閲覧できます。',
      active:
        'このキーで送信されたすべての工事の閲覧と、ファイルの取り込みができます。',
      expired:
        'ライセンスの期限が切れています。受信済みの工事は閲覧できますが、取り込みには有効なキーが必要です。',
      invalid:
        'ライセンスキーが無効になりました。自分で送信した工事のみ閲覧できます。',
    },
  },
  notices: {
    licenseLinked: 'ライセンスキーをアカウントに登録しました。',
    transferDeleted: '受信データを削除しました。',
  },
  errorTitles: {
    notFound: 'ページが見つかりません',
    sessionInvalid: 'ログアウトされました',
    other: '処理できませんでした',
  },
  errors: {
    emailRequired: 'メールアドレスを入力してください。',
    emailInvalid: 'name@example.com の形式で入力してください。',
    emailTaken: 'このメールアドレスは登録済みです。ログインしてください。',
    passwordRequired: 'パスワードを入力してください。',
    passwordTooShort: `${minPasswordLength}文字以上で入力してください。`,
    passwordTooLong: 'パスワードが長すぎます。半角72文字、全角24文字までです。',
    credentialsInvalid: 'メールアドレスまたはパスワードが違います。',
    rateLimited: '試行回数が多すぎます。15分後にもう一度お試しください。',
    sessionInvalid: 'もう一度ログインしてください。',
    licenseKeyRequired: 'ライセンスキーを入力してください。',
    licenseKeyMalformed: 'キーに使える文字は英数字とハイフンだけです。',
    licenseKeyInvalid:
      'このキーは使えません。入力に誤りがないか確認してください。',
    licenseKeyExpired: 'このキーは期限切れです。更新を依頼してください。',
    licenseRequired: '取り込みには有効なライセンスが必要です。',
    packageDamaged:
      'ファイルが壊れているか、途中までしかありません。再送を依頼してください。',
    packageForeign:
      'Sokuten のデータではありません。スマートフォンで作成した ZIP ファイルをそのまま選んでください。',
    packageVersionUnsupported:
      '新しい Sokuten で作成されたデータです。サーバーの更新が必要です。',
    packageTooLarge: `ファイルが大きすぎます。1ファイル ${partSize} までです。`,
    storageQuotaExceeded:
      '保存容量がいっぱいです。古い受信データを削除して再試行してください。',
    transferConflict: 'このデータのより新しい版をすでに受信しています。',
    senderRequired: '受信データを削除できるのは送信者だけです。',
    originForbidden:
      'Sokuten Office 以外から送信されたため、何も変更していません。',
    notFound:
      '削除されたか、お持ちでないライセンスキーで送信された可能性があります。',
    requestInvalid:
      'リクエストを読み取れませんでした。前のページに戻ってやり直してください。',
    serverError:
      'サーバーで問題が発生しました。しばらくしてからもう一度お試しください。',
  },
};
