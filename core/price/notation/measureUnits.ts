/** Units that make the number before them a quantity. They match in any letter case. */
export const MEASURE_UNITS = [
  ...'kg kgs mg gr gm gms gram grams gramm lb lbs oz'.split(' '),
  ...'ml cl dl cc lt ltr liter litre litres litro litros gal'.split(' '),
  ...'mm cm km m² min mins kcal cal kj kwh mah gb pcs pc pk stk szt'.split(' '),
  ...'г гр кг л мл см шт ккал'.split(' '),
  'fl oz',
  // OCR reads the final l as a digit.
  'm1',
];

/** Counters and calendar units of Chinese, Japanese and Korean. */
export const CJK_COUNTERS = '年日时時号號点個个克斤枚人년월일개인';
