/** The common, the financial and the Hangul characters of each digit, indexed by its value. */
export const CJK_DIGITS = [
  '〇零',
  '一壱壹일',
  '二弐贰貳两兩이',
  '三叁삼',
  '四肆사',
  '五伍오',
  '六陆陸육',
  '七柒칠',
  '八捌팔',
  '九玖구',
];

export const CJK_MULTIPLIERS: Record<string, number> = {
  十: 10,
  拾: 10,
  십: 10,
  百: 100,
  佰: 100,
  백: 100,
  千: 1e3,
  仟: 1e3,
  천: 1e3,
  万: 1e4,
  萬: 1e4,
  만: 1e4,
  億: 1e8,
  亿: 1e8,
  억: 1e8,
};

export const CJK_DIGIT = `[${CJK_DIGITS.join('')}]`;
export const CJK_MULTIPLIER = `[${Object.keys(CJK_MULTIPLIERS).join('')}]`;
