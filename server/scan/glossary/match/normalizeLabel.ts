const ASIAN_LETTER = String.raw`[\u0e00-\u0e7f\u3040-\u30ff\u4e00-\u9fff\uac00-\ud7af]`;
const LATIN_PHRASE = String.raw`[a-z]{3,}(?:[ &,'-]+[a-z]{2,})+`;
const WIDTH_VARIANT_PATTERN = /[\u3000\uff00-\uffef]+/g;

/** Every replacement applies, in this order. */
const REPLACEMENTS: [RegExp, string][] = [
  // The English half of a bilingual label would repeat the name.
  [new RegExp(String.raw`(?<=${ASIAN_LETTER})[ /(]*${LATIN_PHRASE}\)?$`, 'i'), ''],
  // OCR reads the katakana long vowel mark as a dash, and some Latin letters as digits.
  [/(?<=[ァ-ヶ])[-–—−]/g, 'ー'],
  [/(?<=[a-z])0(?=[a-z]{2})/gi, 'o'],
  [/(?<=[a-z]{2})1(?=[a-z]{3}|[aeiou])/gi, 'l'],
  // No term spans a digit or a comma, but these names are often printed with one.
  [/\b4 ?(?=formaggi|stagioni)/i, 'quattro '],
  [/\b4 ?(?=fromages|saisons)/i, 'quatre '],
  [/\b4 ?(?=quesos|estaciones)/i, 'cuatro '],
  [/\b4 ?(?=queijos)/i, 'quatro '],
  [/(?<=aglio),(?= ?olio)/i, ' '],
  // アイス is "iced" before a drink and "ice cream" at the end.
  [/(?<=[ぁ-ヺー\u4e00-\u9fff])アイス$/, 'アイスクリーム'],
  // 唐揚げ is fried chicken unless another food comes before it.
  [
    /(?<=たこ|タコ|いか|イカ|げそ|ゲソ|えび|エビ|海老|ふぐ|ごぼう|軟骨|なんこつ|手羽先|砂肝|魚|豚)(唐|から)揚/,
    'の唐揚',
  ],
  // Alone, 소 is the size "small"; in a word it is "beef".
  [/(?<=[(\s/])소(?=[)/]|$)/g, '小'],
];

/** Rewrites the printed forms that depend on their context, which folding does not see. */
export function normalizeLabel(label: string): string {
  const narrowLabel = label.replace(WIDTH_VARIANT_PATTERN, (text) => text.normalize('NFKC'));
  return REPLACEMENTS.reduce((text, rule) => text.replace(...rule), narrowLabel);
}
