/** Japanese menus print the price without tax, then the one to pay after this word. */
export const TAX_INCLUDED_CAPTIONS = ['税込', '税达', '税迅', '税'];

/** Words that label one of the prices of a dish, as `foldText` returns them. */
export const CAPTION_WORDS = [
  ...TAX_INCLUDED_CAPTIONS,
  's m l xl sm md lg reg small medium large regular half full single double',
  'glass bottle cup bowl pint hot ice iced',
  // The first pass can read ß as f.
  'klein mittel gross grof glas flasche',
  'petit petite moyen moyenne grand verre bouteille pichet',
  'piccola piccolo media medio normale grande maxi calice bottiglia',
  'chica chico pequena pequeno mediana mediano familiar tapa racion copa botella',
  'meia inteira taca garrafa nho vua lon kecil sedang besar',
  '小 中 大 並 大盛 小份 中份 大份 小碗 大碗 小杯 中杯 大杯',
].flatMap((words) => words.split(' '));

// Patterns of what follows the number in the measure of a serving.
export const UNIT = '[cdm]?l|k?g|gr|oz|cm|k?cal|pcs?';
export const COUNTER = '[份个個串杯碗瓶盘盤只隻片人本枚貫皿]';
/** The usual volumes of drinks in litres, which can have a column of their own without a unit. */
export const BARE_VOLUME_PATTERN = /^0[.,](?:[1-57]|25|33|75)$/;
