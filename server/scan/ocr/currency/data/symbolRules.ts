/** Symbols and codes that receipts and menus more often print as a word, a unit or a tax class. */
export const UNRELIABLE_SYMBOLS = new Set(
  [
    'all amd bam bhd bob cup din dop dram ern esc gip imp kip lari lek mop pen shp sle sos srd ssp stn',
    'svc top try won ar bd br cf cg da db fc fg km ks kz ld le mk nt nu qr rf ro sr zk c p q r',
    'р บ ლ 块 塊 圆 圓',
  ].flatMap((list) => list.split(' '))
);

/** Symbols and codes that count only beside a price. */
export const PRICE_ONLY_SYMBOLS = new Set(
  'ang bs cop dh dt fr ft gel jd kd ll mad mur nad ron rs rub tk tl yen yuan peso euro 元 원'.split(
    ' '
  )
);

/** The usual meaning of a shared symbol is the first of these that it can mean. `kr` has none. */
export const DEFAULT_CURRENCY_CODES = 'USD GBP JPY CNY INR RUB MXN CAD AED RON'.split(' ');
