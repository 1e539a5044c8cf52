import { ticket } from './screens';

describe('picks', () => {
  it.each([
    ['3連単 1-2,3-2,3,4', '1-23-234'],
    ['3連単 1 > 2 3 > 2 3 4', '1-23-234'],
    ['3連単 1=2-34', '1=2-34'],
    ['3連複 BOX 1,3,5,7', '1357BOX'],
    ['3連複 ボックス 1-3-5-7', '1357BOX'],
    ['3連単\n1着  1\n2着  2 3\n3着  2 3 4', '1-23-234'],
    ['3連単\n1着   2着   3着\n1     23    234', '1-23-234'],
    ['2車単 流し\n軸 1\n相手 2,3,4,5', '1-2345'],
    ['2車単 2着流し\n軸 1\n相手 2,3,4,5', '2345-1'],
    ['3連複 軸2車流し\n軸 1,2\n相手 3,4,5,6', '1-2-3456'],
  ])('reads %j', (bet, picks) => {
    expect(ticket(`${bet}\n購入 400円  払戻 0円`)).toMatchObject({
      lines: [{ picks, stakeYen: null }],
      flagged: [],
    });
  });

  it('multiplies a stake that is shown only for each combination', () => {
    expect(ticket('2車単 1-23  200円 × 2点  払戻 0円')).toMatchObject({
      stakeYen: 400,
      flagged: [],
    });
  });

  it('keeps the stake of each line', () => {
    const row = ticket(`
      3連単
      1-2-3    12.5倍   500円
      1-34-5            400円
      合計 900円   払戻 6,250円`);
    expect(row).toMatchObject({ stakeYen: 900, payoutYen: 6250, flagged: [] });
    expect(row.lines).toEqual([
      { picks: '1-2-3', stakeYen: 500 },
      { picks: '1-34-5', stakeYen: 200 },
    ]);
  });

  it.each([
    ['5点 購入 3,500円', 7],
    ['購入 700円', 9],
    ['9車立て 購入 3,500円', 9],
  ])('learns what 全 stands for from %s', (details, fieldSize) => {
    expect(ticket(`3連単 1-2-全\n${details}  払戻 0円`)).toMatchObject({ fieldSize, flagged: [] });
  });

  it('assumes no field size when several would fit', () => {
    expect(ticket('3連単 1-2-全\n購入 3,500円  払戻 0円')).toMatchObject({
      fieldSize: null,
      flagged: ['combinations'],
    });
  });
});

describe('outcomes', () => {
  it.each([
    ['払戻 -', null, false],
    ['払戻 未確定', null, false],
    ['結果待ち  払戻 0円', null, false],
    ['不的中  払戻 -', 0, false],
    ['はずれ', 0, false],
    ['的中 1,230円', 1230, false],
    ['払戻 300円', 300, false],
    ['払戻 0円  返還金額 0円', 0, false],
    ['返還', 300, true],
    ['返還金額 300円', 300, true],
    ['払戻 返還 300円', 300, true],
  ])('reads %s', (outcome, payoutYen, refunded) => {
    const row = ticket(`2車単 1-2\n購入 300円  ${outcome}`);
    expect(row).toMatchObject({ payoutYen, refunded, flagged: [] });
  });
});
