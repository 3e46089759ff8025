/** In each list of replacements, the first pattern that matches applies. */
export interface RomanceRules {
  and: string;
  of: string;
  with: string;
  /** The dishes that are made of their ingredient ("jus de"), not flavoured with it ("riz au"). */
  madeOfPattern: RegExp;
  flavouredWith: Record<'masculine' | 'feminine' | 'plural', string>;
  femininePattern: RegExp;
  pluralPattern: RegExp;
  /** Modifiers that do not agree: phrases and loanwords. */
  invariablePattern: RegExp;
  feminineEndings: [RegExp, string][];
  pluralEndings: [RegExp, string][];
  elisions: [RegExp, string][];
}

const INVARIABLE_MODIFIERS =
  'teriyaki|mini|premium|extra|halal|light|bio|maison|nature|vapeur|pression';

const SPANISH_FEMININE_NOUNS = [
  'carne|leche|col|coliflor|miel|sal|nuez|nuece|piel|codorniz|sangre|mousse|crep|quiche',
  'fondue|.*[cs]ión|ave|baguette',
].join('|');
const SPANISH_MASCULINE_NOUNS = 'tequila|vodka|matcha|moca';
const FRENCH_FEMININE_NOUNS = [
  'eau|peau|noix|pizza|mozzarella|burrata|paella|feta|ricotta|tortilla|tempura|boisson',
  'saint-jacque|spécialité|suggestion',
].join('|');
const FRENCH_MASCULINE_NOUNS = [
  '.*age|légume|agrume|poulpe|crabe|sandre|lièvre|foie|ventre|jaune|beurre|brie',
  'mascarpone|concombre|gingembre|sucre|poivre|cidre|champagne|vinaigre|sésame',
  'pamplemousse|shiitake|pleurote|vermicelle|smoothie|.*cake|milk-shake|brownie|cookie',
  'crumble|scone|porridge|tartare|latte|croque.*',
].join('|');

const FRENCH_MADE_OF_DISHES = [
  'jus|assiette|salade|soupe|velouté|bouillon|brochettes|tartare|carpaccio|sashimi',
  'tagliata|tempura|ragoût|curry|purée|gratin|terrine|pâté|wok|beignets|croquettes',
  'compote|rôti|saté|escalope',
].join('|');

function createFemininePattern(
  ending: string,
  feminineNouns: string,
  masculineNouns: string
): RegExp {
  return new RegExp(`^(?!(${masculineNouns})s?$)(.*${ending}|${feminineNouns})s?$`);
}

const invariablePattern = new RegExp(` |^(${INVARIABLE_MODIFIERS})$`);

export const ROMANCE_RULES: Record<'es' | 'fr', RomanceRules> = {
  es: {
    and: 'y',
    of: 'de',
    with: 'con',
    madeOfPattern:
      /^(?!arroz|fideos|bol |pasta|espaguetis|macarrones|ñoquis|pan$|tostada|café|.* de )/,
    flavouredWith: { masculine: 'con', feminine: 'con', plural: 'con' },
    femininePattern: createFemininePattern('a', SPANISH_FEMININE_NOUNS, SPANISH_MASCULINE_NOUNS),
    pluralPattern: /[^úíu]s$/,
    invariablePattern,
    feminineEndings: [
      [/o$/, 'a'],
      [/és$/, 'esa'],
      [/ol$/, 'ola'],
      [/án$/, 'ana'],
    ],
    pluralEndings: [
      [/[aeo]$/, '$&s'],
      [/és$/, 'eses'],
      [/án$/, 'anes'],
      [/$/, 'es'],
    ],
    elisions: [],
  },
  fr: {
    and: 'et',
    of: 'de',
    with: 'avec',
    madeOfPattern: new RegExp(`^(${FRENCH_MADE_OF_DISHES})$`),
    flavouredWith: { masculine: 'au', feminine: 'à la', plural: 'aux' },
    femininePattern: createFemininePattern('e', FRENCH_FEMININE_NOUNS, FRENCH_MASCULINE_NOUNS),
    pluralPattern: /^(?!(jus|ananas|maïs|radis|cassis|couscous|houmous|anis|dos)$).*(s|ux)$/,
    invariablePattern,
    feminineEndings: [
      [/^frais$/, 'fraîche'],
      [/^blanc$/, 'blanche'],
      [/^sec$/, 'sèche'],
      [/^grec$/, 'grecque'],
      [/^doux$/, 'douce'],
      [/eux$/, 'euse'],
      [/er$/, 'ère'],
      [/e([ln])$/, 'e$1$1e'],
      [/e?$/, 'e'],
    ],
    pluralEndings: [
      [/al$/, 'aux'],
      [/[^sx]$/, '$&s'],
    ],
    elisions: [
      [/^de (?=[aeiouéœ]|hu|herb)/, 'd’'],
      [/^(au|à la) (?=[aeiouéœ]|hu)/, 'à l’'],
    ],
  },
};
