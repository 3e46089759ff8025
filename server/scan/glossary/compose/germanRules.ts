type GermanGender = 'masculine' | 'feminine' | 'neuter' | 'plural';

/** A compound has the gender of its last part. The first pattern that matches applies. */
const GENDER_PATTERNS: [RegExp, GermanGender][] = [
  [
    /(käse|tee|kaffee|kuchen|braten|schinken|rücken|nacken|magen|rogen|shake|smoothie|latte)$/,
    'masculine',
  ],
  [
    /(bällchen|rippchen|stäbchen|pommes|frites|spaghetti|ravioli|gnocchi|spätzle|pilze|früchte|nüsse|kräuter|eier|gerichte|getränke|[ot]s)$/,
    'plural',
  ],
  [
    /(fleisch|huhn|(?<!s)chen|rind|schwein|lamm|kalb|filet|steak|schnitzel|kotelett|gemüse|brot|(?<!br)ei|(?<!r)eis|bier|wasser|curry|omelett|sandwich|baguette|menü|kraut|öl|püree|ragout|sushi|sashimi|sorbet|herz|frühstück|dessert|carpaccio|tatar|kimchi|obst)$/,
    'neuter',
  ],
  [
    /(e|wurst|brust|milch|butter|leber|kartoffel|zwiebel|muschel|waffel|pizza|pasta|nuss|schulter|cola|mango|salami|haut)$/,
    'feminine',
  ],
  [/(en|ln)$/, 'plural'],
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
  return GENDER_PATTERNS.find(([pattern]) => pattern.test(headWord))?.[1] ?? 'masculine';
}
