type GermanGender = 'masculine' | 'feminine' | 'neuter' | 'plural';

function createEndingPattern(...endingLists: string[]): RegExp {
  return new RegExp(`(${endingLists.join('|')})$`);
}

/** A compound has the gender of its last part. The first pattern that matches applies. */
const GENDER_PATTERNS: [GermanGender, RegExp][] = [
  [
    'masculine',
    createEndingPattern(
      'käse|tee|kaffee|shake|smoothie|^latte|mascarpone|brie|brownie|scone|crumble|sellerie',
      'ée|kuchen|braten|schinken|rücken|nacken|magen|rogg?en|karpfen|knochen|rochen|salbei',
      'brei'
    ),
  ],
  [
    'plural',
    createEndingPattern(
      'bällchen|rippchen|stäbchen|pommes|spaghetti|ravioli|gnocchi|scampi|makkaroni|spätzle',
      '(o|t|k|p|on)s|pilze|früchte|nüsse|kräuter|eier|gerichte|getränke|kekse|kerne|füße',
      '[rl]inge|tiere|gewürze|salate|(?<!ge)flügel|blätter|austern|kapern'
    ),
  ],
  [
    'neuter',
    createEndingPattern(
      'fleisch|huhn|(?<!s)chen|rind|schwein|lamm|kalb|filet|steak|schnitzel|kotelett|herz',
      'beef|blut|gemüse|brot|ei|(?<!r)eis|bier|wasser|curry|omelett|sandwich|baguette|menü',
      'kraut|öl|püree|obst|ragout|sushi|sashimi|sorbet|stück|dessert|carpaccio|tatar|kimchi',
      'gelee|karree|essen|gebäck|kompott|parfait|gericht|getränk|pils|dressing|pesto',
      'risotto|croissant|gratin|müsli|salz|gras'
    ),
  ],
  [
    'feminine',
    createEndingPattern(
      'e|wurst|brust|milch|butter|leber|kartoffel|zwiebel|muschel|waffel|wurzel|wachtel',
      'nuss|schulter|haut|gans|frucht|pizza|pasta|cola|mango|salami|ananas|papaya|avocado',
      'paprika|zucchini|bowl'
    ),
  ],
  ['plural', createEndingPattern('en|ln')],
];

export const ADJECTIVE_ENDINGS: Record<'nominative' | 'dative', Record<GermanGender, string>> = {
  nominative: { masculine: 'er', feminine: 'e', neuter: 'es', plural: 'e' },
  dative: { masculine: 'em', feminine: 'er', neuter: 'em', plural: 'en' },
};

/** The plurals that add -n in the dative. */
export const DATIVE_PLURAL_PATTERN = /(?<!l)er?$/;

export const DATIVE_PREPOSITIONS = ['mit', 'in', 'auf'];

/** How a noun changes as the first part of a compound. The first pattern that matches applies. */
export const COMPOUND_FORMS: [RegExp, string][] = [
  [/^Rindfleisch$/, 'Rinder'],
  [/^Kalbfleisch$/, 'Kalbs'],
  [/^Schweinefleisch$/, 'Schweine'],
  [/^Gans$/, 'Gänse'],
  [/(beer|Kirsch|[pP]ilz|Minz)en?$/, '$1'],
  [/(?<!Sahn|Vanill|Crem|äs|emüs|rücht|e)e$/, 'en'],
];

/** Returns the gender of the first capitalized word of `name`. */
export function getGermanGender(name: string): GermanGender {
  const headWord = (/\p{Lu}\S*/u.exec(name)?.[0] ?? name).toLowerCase();
  return GENDER_PATTERNS.find(([, pattern]) => pattern.test(headWord))?.[0] ?? 'masculine';
}
