import { foldText } from '../foldText';

describe('foldText', () => {
  it.each([
    ['Crème Brûlée', 'creme brulee'],
    ['TỔNG CỘNG', 'tong cong'],
    ['Złoty Straße', 'zloty strasse'],
    ['İNDİRİM', 'indirim'],
    ['ＴＯＴＡＬ', 'total'],
    ['ﾋﾞｰﾙ', 'ビール'],
    ['합계', '합계'],
  ])('folds %s to %s', (text, expected) => {
    expect(foldText(text)).toBe(expected);
  });
});
