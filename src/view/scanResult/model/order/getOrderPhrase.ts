import { getCurrency } from '@core/currency/catalog';
import type { Scan } from '~/entity/scan';

interface OrderPhrase {
  language: string;
  text: string;
}

const ENGLISH_PHRASE = { language: 'en', text: "I'd like these, please" };

/** A polite "These, please" in each language that the backend's glossary reads. */
const ORDER_PHRASES: OrderPhrase[] = [
  ENGLISH_PHRASE,
  { language: 'es', text: 'Quisiera pedir esto, por favor' },
  { language: 'fr', text: "Je voudrais ceci, s'il vous plaît" },
  { language: 'de', text: 'Ich hätte gern das hier, bitte' },
  { language: 'ja', text: 'これをお願いします' },
  { language: 'zh', text: '您好，我想点这些' },
  { language: 'it', text: 'Vorrei ordinare questo, per favore' },
  { language: 'pt', text: 'Gostaria de pedir isto, por favor' },
  { language: 'ko', text: '이렇게 주문할게요' },
  { language: 'th', text: 'ขอสั่งตามนี้ครับ/ค่ะ' },
  { language: 'vi', text: 'Làm ơn cho tôi những món này' },
  { language: 'id', text: 'Permisi, saya mau pesan ini' },
];

function findPhrase(languageTag: string | null): OrderPhrase | undefined {
  const languageCode = languageTag?.toLowerCase().split('-')[0];
  return ORDER_PHRASES.find(({ language }) => language === languageCode);
}

/** Returns the phrase in the menu's language, and in English where that has no phrase. */
export function getOrderPhrase({ sourceLanguage, pair }: Scan): OrderPhrase {
  const { locale, regions } = getCurrency(pair.from);
  // The currency of a single region stands in for a language that was not detected.
  const regionalLanguage = regions.length === 1 ? locale : null;
  return findPhrase(sourceLanguage ?? regionalLanguage) ?? ENGLISH_PHRASE;
}
