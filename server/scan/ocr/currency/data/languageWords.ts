/**
 * Words that shops print in each language, by the currencies of the countries that use it. There
 * are no dish names, because restaurants abroad print those too.
 */
export const LANGUAGE_WORDS: Record<string, string[]> = {
  'AUD CAD INR MYR NZD SGD': ['gst'],
  'EUR CHF': [
    'mwst, rechnung, quittung, kassenbon, summe, betrag, rückgeld, vielen dank, tisch, preis',
    'angebot, statt, grundpreis, getränke, speisen, mit, und, oder, vom',
    'totale, importo, contanti, pagamento elettronico, grazie, tavolo, prezzo, offerta, bevande',
  ],
  'EUR CHF CAD MAD TND XOF XPF': [
    'tva, ttc, merci, montant, espèces, caisse, prix, au kilo, le kg, boissons, formule, avec, aux, et',
  ],
  'EUR MXN ARS CLP COP PEN UYU BOB PYG CRC GTQ DOP CUP': [
    'gracias, efectivo, tarjeta, importe, precio, cantidad, fecha, cajero, propina, bebidas',
    'postres, entradas, ensaladas, refrescos, incluido, ahorro, servido, acompañado, elección, nuestr, con',
  ],
  'EUR BRL': [
    'obrigado, troco, dinheiro, cartão, preço, promoção, desconto, sobremesas, unidade, não, com o',
  ],
  'EUR BRL MXN ARS CLP COP PEN UYU': ['oferta, exclusivo, por, para, cada'],
  EUR: [
    'totaal, bedankt, wisselgeld, kassabon, prijs, korting, dranken, gerechten',
    'yhteensä, kiitos, kuitti, hinta, kokku, aitäh, kopā, paldies, ačiū, skupaj, ďakujeme',
  ],
  'EUR RSD BAM': ['ukupno, račun, hvala, gotovina, pdv'],
  SEK: ['kvitto, att betala, belopp, välkommen, tack för, öppet, och, styck'],
  NOK: ['å betale, beløp, takk, åpningstider'],
  DKK: ['at betale, beløb, tak for, åbningstider'],
  'NOK DKK': ['kvittering, tilbud, førpris, velkommen, pr stk, pr. stk, pr/stk'],
  'SEK DKK': ['moms'],
  ISK: ['samtals, kvittun, takk fyrir, tilboð'],
  PLN: ['sprzedaż, gotówka, reszta, razem, do zapłaty, dziękujemy, promocja, napoje, zupy, szt'],
  CZK: ['celkem, děkujeme, hotovost, dph, dič, pokladna, sleva, nápoje, polévky'],
  HUF: ['összesen, készpénz, köszönjük, fizetendő, egységár, akció, italok, levesek'],
  'RON MDL': ['numerar, mulțumim, preț, băuturi, reducere'],
  TRY: ['toplam, nakit, teşekkür, tarih, fiyat, indirim, içecekler'],
  'RUB BYN KZT KGS': ['итого, итог, ндс, спасибо, наличными, сдача, цена, скидка, напитки'],
  UAH: ['дякуємо, готівка, решта, ціна, знижка, напої'],
  'IDR MYR': ['terima kasih, jumlah, tunai, harga, jalan, minuman, makanan'],
  IDR: ['kembali, pajak, kasir, bayar, diskon, jl'],
  MYR: ['cukai, baki, resit, taman, jln'],
  VND: [
    'tổng cộng, thành tiền, tiền mặt, hóa đơn, cảm ơn, thanh toán, đơn giá, thực đơn, các món',
    'tổng tiền, thu ngân, khách hàng, chiết khấu, số lượng, khuyến mãi',
  ],
  CNY: ['合计, 小计, 金额, 单价, 找零, 实收, 应收, 谢谢, 欢迎, 电话, 会员, 规格, 产地, 售价'],
  'TWD HKD MOP': ['謝謝, 歡迎, 收據, 單價, 售價, 總計, 會員, 餐廳, 服務費'],
  JPY: ['値引, 対象, 釣銭, 点数, 定食, 価格, 株式会社'],
};
