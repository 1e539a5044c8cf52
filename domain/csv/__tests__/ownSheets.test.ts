import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { read, sheetOf } from './files';
import expected from './fixtures/expected.json';

const sheet = (...rows) => sheetOf(rows.join('\n'));
const column = ({ tickets }, field) => tickets.map((ticket) => ticket[field]);

it.each(Object.entries(expected))('reads %s', (name, { tickets, refusedAtRow }) => {
  const reading = read(readFileSync(join(__dirname, 'fixtures', name)));
  if (refusedAtRow) expect(reading.errors[0].row).toBe(refusedAtRow);
  else expect(reading.sheet.tickets).toMatchObject(tickets);
});

describe('columns', () => {
  it('prefers a usual name to a vague one', () => {
    const { tickets } = sheet(
      '購入日,開催日,金額,投資額(円),配当,払い戻し',
      '2026/1/4,2026/1/5,100,600,1760,3520',
    );
    expect(tickets).toMatchObject([{ date: '2026-01-05', stakeYen: 600, payoutYen: 3520 }]);
  });

  it('ignores columns that only look like those of an export', () => {
    const { tickets, sites } = sheet(
      'ID,日付,投資,回収,サイト,還元率(%),着順',
      '1,2026/1/5,100,0,TIPSTAR,75,1-2-3',
      '1,2026/1/5,100,0,tipstar,80,落車',
    );
    expect(tickets).toMatchObject([{ result: null }, { result: null }]);
    expect([...sites.values()]).toEqual([{ name: 'TIPSTAR', rebatePct: null }]);
  });

  it('takes the details that it can read and every memo', () => {
    const { tickets } = sheet(
      '日付,投資,回収,グレード,クラス,メモ,反省',
      '2026/1/5,100,0,FⅡ,決勝,裏目,買いすぎ',
    );
    expect(tickets).toMatchObject([{ grade: 'F2', raceClass: null, memo: '裏目 / 買いすぎ' }]);
  });

  it('follows a second header with another order', () => {
    const found = sheet(
      '日付,投資,回収',
      '2026/1/5,100,0',
      '2月',
      '回収,日付,投資',
      '500,2026/2/5,200',
    );
    expect(column(found, 'stakeYen')).toEqual([100, 200]);
  });

  it('reads the dates of a column in the order that one of them proves', () => {
    const found = sheet('date,stake,payout', '05/01/2026,100,0', '15/01/2026,100,0');
    expect(column(found, 'date')).toEqual(['2026-01-05', '2026-01-15']);
  });
});

describe('rows', () => {
  const below = (row) =>
    sheet('日付,場名,予想,投資,回収,メモ,,', '2026/1/5,平,,100,0', '2026/1/5,平,,200,900', row);

  it.each([
    '1月計,,,300,900',
    '【合　計】,,,300,900',
    'Grand total,,,300,900',
    '回収率,,,,300%',
    ',1月合計,,300,900',
    '2026/1/5,小計,,300,900',
    ',,,300,900,合計',
    ',,,300,900',
    '2026/1/6,,,,,休み',
    '2026/1/6,,,0,0',
    '※2026/1/31 更新',
  ])('leaves out %s', (row) => expect(below(row).tickets).toHaveLength(2));

  it.each([
    '2026/1/6,平,,100,0,合計',
    '2026/1/6,平,合計6点,600,0',
    '2026/1/6,平,Average,100,0',
    '2026/1/6,平,,100,0,,合計,400',
    '2026/1/6,-,,100,0,,,,,',
  ])('keeps %s', (row) => expect(below(row).tickets).toHaveLength(3));

  it('takes mixed line breaks, and memos of several lines in a long file', () => {
    const memo = '一行目\n"二行目"\n'.repeat(20).trim();
    const row = `2026/1/5;100;0;"${memo.replaceAll('"', '""')}"`;
    const file = `sep=;\r\n日付;投資;回収;メモ\r${`${row}\r\n${row}\n`.repeat(300)}`;
    expect(column(sheetOf(file), 'memo')).toEqual(Array(600).fill(memo));
    expect(read(`${file}x;100;0`).errors).toMatchObject([{ row: 602 }]);
  });
});

it('asks only about payouts that nothing else explains', () => {
  const endings = [
    ',',
    '-,',
    'ハズレ,',
    ',×',
    ',返還',
    '返還,',
    '200,返還',
    ',未確定',
    '500,1-2-3',
  ];
  const found = sheet('日付,投資,回収,結果', ...endings.map((ending) => `2026/1/5,500,${ending}`));
  expect(column(found, 'payoutYen')).toEqual([null, null, 0, 0, 500, 500, 200, null, 500]);
  expect(column(found, 'status').filter((status) => status === 'refunded')).toHaveLength(2);
  expect(found.blankPayoutCount).toBe(2);
});

describe('picks', () => {
  const withPicks = (betType, picks, stakeYen) =>
    sheet('日付,券種,買い目,投資,回収,メモ', `2026/1/5,${betType},"${picks}",${stakeYen},0,本命`);

  it.each([
    ['3連単', '１→２，３→２，３，４，５', 1200, ['1-23-2345@200']],
    ['3連単', '1-2-3 1-3-2', 600, ['1-2-3@300', '1-3-2@300']],
    ['2車単', '1-2、1-3', 200, ['1-2@100', '1-3@100']],
    ['2車単', '1-2@300\n1-3@100', 400, ['1-2@300', '1-3@100']],
    ['3連単BOX', '1,3,5', 600, ['135BOX@100']],
  ])('reads %s %j', (betType, picks, stakeYen, lines) => {
    const { tickets, picksInMemoCount } = withPicks(betType, picks, stakeYen);
    expect(tickets[0].lines.map((line) => `${line.picks}@${line.stakeYen}`)).toEqual(lines);
    expect(picksInMemoCount).toBe(0);
  });

  it.each([
    ['3連単', '2001/2/3', 500],
    ['3連単', '135BOX', 1000],
    ['3連単', '1-2-全', 700],
    ['3連単BOX', '1-3-5', 600],
    ['', '1-2-3', 100],
  ])('keeps %s %j in the memo', (betType, picks, stakeYen) => {
    expect(withPicks(betType, picks, stakeYen)).toMatchObject({
      tickets: [{ lines: [], stakeYen, memo: expect.stringContaining(`本命 / ${picks}`) }],
      picksInMemoCount: 1,
    });
  });
});
