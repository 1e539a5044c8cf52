export const settings = {
  welcome: {
    purpose: '競輪の車券を3秒で記録して、\nお金の行き先がわかる収支帳です。',
    confirmAge: '20歳以上です',
  },
  notice: {
    noBets: 'このアプリで車券の購入や投票はできません。',
    noAffiliation: '競輪の主催者、競輪場、投票サイトとは関係ありません。',
    privacy:
      '記録をアプリが外部へ送ることはありません。端末自体のバックアップには含まれることがあります。',
    adults: '車券を購入できるのは20歳以上の方です。',
  },
  settings: {
    title: '設定',
    budget: '月の予算',
    noBudget: 'なし',
    budgetHint:
      '今月の購入金額が予算の80%になると、ホームでお知らせします。空欄にすると予算なしに戻ります。',
    presets: 'よく使う金額',
    presetsHint: '記録するとき、ワンタップで入力できる金額です。使わない欄は空にします。',
    preset: '金額 {{n}}',
    language: '言語',
    languageName: '日本語',
    deviceLanguage: '端末に合わせる',
    about: '輪帳について',
  },
  sites: {
    title: '購入サイトと還元率',
    hint: '還元率は、実質回収率の計算に使います。',
    add: 'サイトを追加',
    edit: 'サイトを編集',
    name: 'サイト名',
    rebate: 'ポイント還元率（0〜20%）',
    rebateOf: '還元 {{percent}}%',
    remove: 'このサイトを削除',
    removeHint: '選択肢から消えるだけで、記録済みの車券にはサイト名と還元率が残ります。',
  },
  help: {
    title: 'のめり込みが心配なときは',
    intro:
      'やめたいのにやめられない、負けを取り返そうとしてしまう。そんなときは、ひとりで抱えずに相談してください。ご家族からも相談できます。',
    contact: {
      counselling: '電話相談（通話無料・平日）',
      jka: '競輪の相談窓口（平日 10:00〜17:00）',
      nationalCentre: '全国の相談窓口と医療機関を探せます',
      families: '本人と家族を支える団体です',
    },
    cannotOpen: 'この端末では開けませんでした。表示されている連絡先をお使いください。',
  },
  plan: {
    title: 'プラン',
    current: 'いまのプラン',
    free: '無料',
    standard: 'スタンダード',
    trial: '無料体験中',
    expiry: '{{date}} まで',
    expired: 'プランの期限が切れたため、有料の分析は閉じています。記録はすべて残っています。',
    unverified:
      '7日を超えてプランを確認できていません。通信できる場所で「購入を復元」を押してください。記録はすべて残っています。',
    notOnSale: '有料プランはまだ販売していません。',
    locked: '{{title}}（有料）',
    tryFree: '無料で試す',
    see: 'プランを見る',
    adds: 'スタンダードで増えること',
    paidFeature: {
      conditions:
        'バンク周長・時間帯・グレード・クラス・車立て・日程・サイト別と、過去の年の競輪場別',
      matrix: '2つの条件のクロス分析',
      habits: '連敗のあと・点数・購入金額・軸の位置のクセ',
      rebates: 'ポイント還元を含めた実質回収率',
      imports: 'スクリーンショットの取込が無制限',
    },
    freeForGood: 'ずっと無料',
    freeFeature: {
      recording: '車券の記録、的中判定、予算',
      reports: '全期間の収支、グラフ、カレンダー、券種別、今年の競輪場別',
      csv: 'CSVの書き出しと復元',
      imports: 'スクリーンショットの取込 月{{n}}枚',
    },
    promise:
      '無料の機能をあとから有料にすることはありません。プランが終わっても、記録は消えません。',
    billing: 'お支払い',
    period: {
      monthly: '月額',
      yearly: '年額',
    },
    priceNote:
      '価格と無料体験の期間は、申し込みを確定する前にストアが表示します。解約もストアから行えます。',
    startTrial: '無料体験を始める',
    renew: 'プランを再開する',
    contacting: 'ストアに接続しています',
    restore: '購入を復元',
    outcome: {
      started: 'スタンダードを開始しました',
      restored: '購入を復元しました',
      refused: 'ストアが購入を受け付けませんでした。プランは変わっていません。',
      nothingToRestore: '有効な購入は見つかりませんでした。',
      unreachable: 'ストアに接続できませんでした。通信を確かめて、もう一度お試しください。',
    },
  },
};
