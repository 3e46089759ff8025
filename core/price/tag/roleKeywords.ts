/** What a caption says about its price. Where several roles match, the earliest one applies. */
export const PRICE_ROLES = [
  'unit',
  'former',
  'extra',
  'unconditional',
  'conditional',
  'current',
] as const;

export type PriceRole = (typeof PRICE_ROLES)[number];

export const SECONDARY_ROLES: PriceRole[] = ['unit', 'former', 'extra'];

/** Each string is a comma-separated list. The last of a role has OCR's lookalike spellings. */
export const ROLE_KEYWORDS: Record<PriceRole, string[]> = {
  // The price of a kilogram, a litre or another measure.
  unit: [
    '/kg, / kg, /l, /lt, /ltr, /lit, /liter, /litre, /litro, /100, /lb, /oz, /hg, /1 kg, /1 l',
    'kg =, 1 l =, 100 g =, 100 ml =, kg:, 1 l:, 100 g:, 100 ml:',
    'unit price, per kg, per kilo, per 100, per lb, per pound, per oz, per ounce, per lit, per l',
    'grundpreis, kg-preis, je kg, je 100, je liter, pro kg, pro 100, pro liter, prijs per',
    'le kg, le kilo, au kg, au kilo, le litre, au litre, al kg, al kilo, al chilo, al litro',
    'el kg, el kilo, el litro, por kg, por kilo, por quilo, por litro, x kg, x kilo, x litro',
    'jämförpris, jmf, jfr, enhetspris, kilopris, literpris, pr kg, pr. kg, pr l, pr. l, kilohinta',
    'za kg, za 1 kg, za 100, za 1 l, měrná cena, cena jedn, egységár, birim fiyat, τιμή κιλού',
    '/кг, /л, за кг, за 1 кг, за 100, за 1 л',
    '当たり, あたり, g当り, g당, ml당, 단위가격, /斤, /公斤, /千克, /500g, 每100, /กก',
    '3a kr, 3a 1 kr, 3a 100, g当',
  ],
  // A price that no longer applies.
  former: [
    'was, reg, regular, orig, original price, old price, list price, rrp, msrp, compare at',
    'statt, uvp, vorher, bisher, alter preis, van, adviesprijs, avant, au lieu de, ancien prix',
    'antes, precio anterior, precio normal, de r$, de: r$, prima, anziché, invece di',
    'førpris, før:, ord pris, ord. pris, ordinarie, normalpris, norm',
    'stara cena, przed obniżką, najniższa cena, původní, běžná cena, eredeti ár, eski fiyat',
    'старая цена, без скидки, стара ціна, giá gốc, giá cũ, harga normal, harga asal',
    '通常価格, 定価, 希望小売, 原价, 原價, 정상가, ราคาปกติ',
    'de rs, de: rs, ctapa, 通常价格, 通常俩格',
  ],
  // An amount that is not the product's price: a saving, a deposit, an instalment.
  extra: [
    'save, saving, off, deposit, per month, /mo, /month, sparen, gespart, ersparnis, pfand, pant',
    'spar, spara, statiegeld, économie, économisez, remise de, consigne, éco-part, /mois, par mois',
    'ahorra, ahorro, cuotas, economize, parcelas, sem juros, risparmi, kaucja, záloha, hemat',
    'экономия, выгода, 円引, 立减, 节省',
  ],
  // What every shopper pays, on a tag that also has a conditional price.
  unconditional: [
    'non-member, non member, without card, incl. vat, inc vat, incl. tax, tax included, ttc',
    'ohne app, ohne karte, inkl. mwst, sans carte, sin tarjeta, con iva, senza carta',
    'sem cartão, não sócio, varejo, ej medlem, bez karty, bez aplikacji, s dph, kartsız',
    'без карты, без картки, 税込, 含税, 非会员, 非會員, 非会員, 비회원',
    '6e3, e3 kapt, 3 kaptb, 税达, 税辽, 税迟, 税入, 税认',
  ],
  // A price that needs a membership or a quantity, or that excludes tax.
  conditional: [
    'member, with card, card price, clubcard, club price, nectar price, loyalty, with coupon',
    'or more, when you buy, excl. vat, ex vat, excl. tax, before tax, ht, zzgl. mwst',
    'mit app, mit karte, app-preis, kundenkarte, avec carte, avec la carte, fidélité, adhérent',
    'con tarjeta, socio, socios, soci, con carta, sin iva, cooperado, clube, com cartão, atacado',
    'medlem, z kartą, z aplikacją, przy zakupie, s kartou, bez dph, kartlı, thành viên',
    'по карте, с картой, з карткою, 会员, 會員, 会員, 회원, สมาชิก, 税抜, 税別, 本体, 未税',
    'o kapte, 0 kapte, c kapto, 税拔, 税别',
  ],
  // Only says that the number is a price.
  current: [
    'price, now, only, each, ea, sale, offer, special, preis, jetzt, nur, aktion, angebot',
    'prix, promo, precio, ahora, oferta, preço, por, prezzo, offerta, prijs, pris, tilbud, hinta',
    'cena, akce, promocja, ár, akció, preț, fiyat, τιμή, harga, giá',
    'цена, ціна, акция, 価格, 特価, 售价, 售價, 特价, 特價, 现价, 价格, 单价, 판매가, 가격, ราคา',
  ],
};
