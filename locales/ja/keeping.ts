export const keeping = {
  backup: {
    title: 'バックアップと復元',
    onThisPhone: 'この端末の車券 {{n, grouped}}件',
    exportHint:
      '記録はこの端末の中だけにあります。機種変更や紛失に備えて、ときどきCSVに書き出してください。Excelでも開けます。予算などの設定は含みません。',
    export: 'CSVに書き出す',
    exportFailed: '書き出せませんでした。端末の空き容量を確かめてください。',
    restoreHint: '自分の収支表も可',
    working: '処理しています',
    copies: '自動バックアップ',
    copiesHint:
      '1日1回と、置き換えや全削除の前に、端末の中へ保存します。タップすると復元できます。',
    noCopies: 'まだありません。車券を記録すると、少しあとに作られます。',
    copyOf: '{{when}} の自動バックアップ',
    reason: {
      daily: '毎日の自動保存',
      replace: '置き換えの前',
      deleteAll: '全削除の前',
    },
    erase: '{{when}} のバックアップを削除',
    eraseMessage: '削除したバックアップは元に戻せません。いまの記録は変わりません。',
    eraseFailed: 'バックアップを削除できませんでした。',
    deleteAll: 'すべての車券を削除',
    deleteAllMessage:
      '実戦とエアの車券{{n, grouped}}件をすべて削除します。削除の前に、自動バックアップを1つ残します。',
    deletedAll: 'すべての車券を削除しました',
  },
  restore: {
    title: 'CSVから復元',
    introTitle: '輪帳のCSVも、自分の収支表も',
    introHint:
      '日付・購入・払戻の列があれば読み込めます。Excelからは「CSV」形式で保存してください。内容を確かめるまで、記録は変わりません。',
    choose: 'ファイルを選ぶ',
    reading: 'ファイルを確かめています',
    saving: '保存しています',
    readFailed: 'ファイルを開けませんでした。もう一度選んでください。',
    refused:
      'このファイルは読み込めません。記録は変わっていません。次の箇所を直して、もう一度選んでください。',
    row: '{{row}}行目',
    value: '「{{value}}」',
    realTotals: '実戦の収支',
    airTotals: 'エア予想の収支',
    picksInMemo: '{{n, grouped}}件の買い目は、読み取れないか金額と合わないため、メモに残します。',
    blanks: '空欄の払戻',
    blanksQuestion: '払戻が空欄の{{n, grouped}}件は、ハズレですか、結果待ちですか？',
    answerFirst: 'ハズレか結果待ちかを選んでください',
    how: '読み込み方',
    mode: {
      merge: '追加する',
      replace: '置き換える',
    },
    action: {
      merge: 'いまの記録に追加する',
      replace: 'いまの記録と置き換える',
    },
    mergeEffect:
      'いまの記録は残ります。追加 {{addedCount, grouped}}件、更新 {{updatedCount, grouped}}件、すでにあるもの {{unchangedCount, grouped}}件。',
    replaceTitle: 'いまの記録と置き換えますか？',
    replaceEffect:
      'いまの車券{{n, grouped}}件を消して、このファイルの内容だけにします。消す前に自動バックアップを残します。',
    done: '復元しました',
  },
  crash: {
    title: '画面を表示できませんでした',
    hint: '保存済みの記録はそのまま残っています。',
    restart: 'ホームに戻る',
  },
  recovery: {
    title: '記録を読み込めません',
    damaged:
      '保存されている記録には手を加えていません。まず、もう一度試すか、端末を再起動してください。',
    unknownFormat:
      'この記録は、新しいバージョンの輪帳で保存されています。記録には手を加えていません。アプリを更新してください。',
    retry: 'もう一度試す',
    stillUnreadable: 'まだ読み込めません。',
    ways: 'それでも開けないとき',
    fromCopy: '自動バックアップから復元',
    carryOn: '読み込めた{{n, grouped}}件で続ける',
    giveUpTitle: '読み込めない部分をあきらめますか？',
    giveUpMessage:
      '読み込めた車券{{n, grouped}}件は残ります。このまま進めて保存すると、読み込めない部分は消えます。',
    giveUp: '進める',
  },
};
