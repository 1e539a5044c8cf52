import { ticketsOn } from './screens';

it('reads cards', () => {
  const screen = `
    9:41                           5G 87%
                  投票履歴

    武雄競輪 2R          2026年2月15日(日)
    3連単 フォーメーション        結果待ち
    9-78-1378                 6点 各200円
    投票金額 1,200円            払戻金額 -

    小松島競輪 10R       2026年7月16日(木)
    2車単 ボックス                    的中
    2 4 6                     6点 各300円
    投票金額 1,800円      払戻金額 7,740円`;
  expect(ticketsOn(screen)).toEqual([
    '2026-02-15 武雄 2R trifecta 9-78-1378 1200 → pending',
    '2026-07-16 小松島 10R exacta 246BOX 1800 → 7740',
  ]);
});

it('reads a table by its headings, and leaves out the total', () => {
  const screen = `
    No.  受付日  開催日  場名  R   式別   組番   払戻(円)  購入(円)
    1    12/20   12/21   熊本  7   2枠複  1=3         540       300
    2    11/19   11/19   別府  10  3連単  9-8-5         0     1,000
    合計                                              540     1,300`;
  expect(ticketsOn(screen)).toEqual([
    '2026-12-21 熊本 7R twoFrameQ 1=3 300 → 540',
    '2026-11-19 別府 10R trifecta 9-8-5 1000 → 0',
  ]);
});

it('takes no odds for picks', () => {
  const screen = `
    12/21 熊本 7R
    式別   組番   オッズ   購入   払戻
    2車単  1-3    76.6     300円  0円`;
  expect(ticketsOn(screen)).toEqual(['2026-12-21 熊本 7R exacta 1-3 300 → 0']);
});

it('fills the cells that a table leaves empty from the row above', () => {
  const screen = `
    開催日  レース  式別   組番   購入   払戻
    12/21   熊本7R  2車単  1-3    300円  0円
                    3連単  1-3-5  100円  0円`;
  expect(ticketsOn(screen)[1]).toBe('2026-12-21 熊本 7R trifecta 1-3-5 100 → 0');
});

it('reads a list of labels and values, and takes no receipt number or result for picks', () => {
  const screen = `
    開催日      2026.10.07
    受付番号    671487
    競輪場      高松
    レース      第4レース
    賭式        ワイド
    買い目      1=3
    合計金額    ¥300
    レース結果  3-1-7
    払戻金      ¥930`;
  expect(ticketsOn(screen)).toEqual(['2026-10-07 高松 4R wide 1=3 300 → 930']);
});

it('reads values that stand under their labels', () => {
  const screen = `
    11/6 弥彦 5R
    2車単 7→1
    購入     払戻金額   収支
    500pt    7,270pt    +6,770pt`;
  expect(ticketsOn(screen)).toEqual(['2026-11-06 弥彦 5R exacta 7-1 500 → 7270']);
});

it('gives a date, a race and a bet type to every ticket under them', () => {
  const screen = `
    購入合計 1,000円   払戻合計 3,020円

    2026年9月27日(日)

    宇都宮 4R        F1 2日目 ナイター
    3連単
    1-2-6   購入 300円   払戻 0円
    2-1-6   購入 100円   払戻 3,020円

    小倉 3R
    2車単
    6-89    購入 600円   払戻 0円`;
  expect(ticketsOn(screen)).toEqual([
    '2026-09-27 宇都宮 4R trifecta 1-2-6 300 → 0',
    '2026-09-27 宇都宮 4R trifecta 2-1-6 100 → 3020',
    '2026-09-27 小倉 3R exacta 6-89 600 → 0',
  ]);
});

it('keeps a date at the foot of a card with that card', () => {
  const screen = `
    青森 8R  2車複 1=2   ハズレ
    投票額:500円
    3月7日 17:47

    平塚 1R  2車複 2=9   ハズレ
    投票額:100円
    1月8日 13:11`;
  expect(ticketsOn(screen)).toEqual([
    '2026-03-07 青森 8R quinella 1=2 500 → 0',
    '2027-01-08 平塚 1R quinella 2=9 100 → 0',
  ]);
});

it('leaves out the tickets that the edges cut off', () => {
  const screen = `
    購入 700円   払戻 0円

    12/5 玉野 9R
    2車単 1-2
    購入 100円   払戻 450円

    12/5 玉野 10R
    3連単 1-2-3`;
  expect(ticketsOn(screen)).toEqual(['2026-12-05 玉野 9R exacta 1-2 100 → 450']);
});

it('flags the race of a ticket whose heading has scrolled away', () => {
  expect(ticketsOn('2車単 1-2   購入 100円   払戻 0円')).toEqual([
    'null null nullR exacta 1-2 100 → 0 ?date ?venueId ?raceNo',
  ]);
});

it.each([
  ['an empty screen', ''],
  ['a notice', '2026年11月19日(木)\n3連単キャンペーン 最大1,000円分を進呈'],
  ['odds', '12/5 玉野 9R\n3連単\n1-2-3   12.5倍\n1-3-2   30.1倍'],
  ['results', '12/5 玉野 9R\n賭式   組番   払戻金\n2車単  1-3    1,200円\n3連単  1-3-5  5,600円'],
])('finds no ticket in %s', (_, screen) => {
  expect(ticketsOn(screen)).toEqual([]);
});
