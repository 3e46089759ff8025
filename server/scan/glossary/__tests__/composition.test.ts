import { translateLabel } from '../translateLabel';

describe.each([
  {
    rule: 'orders the parts for each target',
    cases: [
      ['vi', 'en', 'Cơm gà nướng', 'Grilled chicken rice'],
      ['vi', 'es', 'Cơm gà nướng', 'Arroz con pollo a la parrilla'],
      ['vi', 'fr', 'Cơm gà nướng', 'Riz au poulet grillé'],
      ['vi', 'de', 'Cơm gà nướng', 'Reis mit gegrilltem Hähnchen'],
      ['vi', 'ja', 'Cơm gà nướng', '焼き鶏肉のご飯'],
      ['vi', 'zh', 'Cơm gà nướng', '烤鸡肉饭'],
    ],
  },
  {
    rule: 'gives a cooking method to its own noun',
    cases: [
      ['ja', 'en', '豚肉炒め丼', 'Stir-fried pork rice bowl'],
      ['ko', 'es', '새우튀김 카레', 'Curri de gambas fritas'],
      ['th', 'en', 'ไก่ผัดขิง', 'Stir-fried chicken with ginger'],
    ],
  },
  {
    rule: 'gives a style to the whole dish',
    cases: [['en', 'es', 'Homemade fish soup', 'Sopa casera de pescado']],
  },
  {
    rule: 'binds a part to its ingredient',
    cases: [
      ['es', 'en', 'Pechuga de pollo a la plancha', 'Grilled chicken breast'],
      ['vi', 'en', 'Đậu hũ sốt cà chua', 'Tofu with tomato sauce'],
    ],
  },
  {
    rule: 'lists two ingredients before the dish',
    cases: [['fr', 'en', 'Omelette jambon et fromage', 'Ham and cheese omelette']],
  },
  {
    rule: 'lists three ingredients after the dish',
    cases: [['vi', 'en', 'Trà đào cam sả', 'Tea with peach, orange and lemongrass']],
  },
  {
    rule: 'puts an ingredient after a long name',
    cases: [['ko', 'en', '바지락칼국수', 'Knife-cut noodle soup with clams']],
  },
  {
    rule: 'puts a side or a condiment last',
    cases: [
      ['fr', 'en', 'Burger frites', 'Burger with French fries'],
      ['ja', 'en', '海老マヨ', 'Shrimp with mayonnaise'],
    ],
  },
  {
    rule: 'nests a dish inside another',
    cases: [['zh', 'en', '咖喱鸡肉饭', 'Chicken curry rice']],
  },
  {
    rule: 'keeps the adjectives of an English name in front',
    cases: [['th', 'en', 'ลาบหมู', 'Spicy minced pork salad']],
  },
  {
    rule: 'writes an English attribute in the singular',
    cases: [['pt', 'en', 'Sopa de legumes', 'Vegetable soup']],
  },
  {
    rule: 'names an ingredient once',
    cases: [
      ['ko', 'en', '삼선짬뽕', 'Spicy seafood noodle soup'],
      ['fr', 'en', 'Pavé de rumsteck', 'Rump steak'],
    ],
  },
  {
    rule: 'moves "without" to its side of the noun',
    cases: [
      ['ja', 'en', 'ラーメン ネギ抜き', 'Ramen without spring onion'],
      ['en', 'ja', 'Pizza without cheese', 'ピザ (チーズ抜き)'],
    ],
  },
  {
    rule: 'keeps a list inside a Japanese postposition',
    cases: [['en', 'ja', 'Pizza with ham and cheese', 'ピザ (ハムとチーズ添え)']],
  },
  {
    rule: 'makes an adjective agree',
    cases: [
      ['en', 'es', 'Fried shrimp', 'Gambas fritas'],
      ['en', 'fr', 'Grilled sardines', 'Sardines grillées'],
      ['en', 'de', 'Smoked trout', 'Geräucherte Forelle'],
    ],
  },
  {
    rule: 'contracts and elides a French preposition',
    cases: [
      ['en', 'fr', 'Apricot juice', 'Jus d’abricot'],
      ['en', 'fr', 'Mushroom omelette', 'Omelette aux champignons'],
      ['en', 'fr', 'Strawberry tart', 'Tarte à la fraise'],
    ],
  },
  {
    rule: 'puts a Japanese method after its ingredient',
    cases: [['zh', 'ja', '红烧茄子', 'なすの煮付け']],
  },
  { rule: 'names the animal of a Chinese cut', cases: [['en', 'zh', 'Chicken breast', '鸡胸肉']] },
  {
    rule: 'builds a German compound',
    cases: [
      ['en', 'de', 'Tomato soup', 'Tomatensuppe'],
      ['en', 'de', 'Beef fillet', 'Rinderfilet'],
    ],
  },
  {
    rule: 'uses the German dative',
    cases: [['en', 'de', 'Pasta with fresh mushrooms', 'Pasta mit frischen Pilzen']],
  },
  {
    rule: 'keeps numbers and sizes as printed',
    cases: [
      ['de', 'en', 'Apfelsaft 0,4l', 'Apple juice 0,4l'],
      ['it', 'en', '12. Zuppa di pesce', '12. Fish soup'],
      ['ja', 'en', 'コーヒー L', 'Coffee L'],
    ],
  },
  {
    rule: 'puts a size or a count in parentheses',
    cases: [
      ['fr', 'en', 'Verre de vin rouge', 'Red wine (glass)'],
      ['ja', 'en', '刺身5点盛り', 'Sashimi platter (5 kinds)'],
    ],
  },
])('$rule', ({ cases }) => {
  it.each(cases)('%s to %s: %s', (source, target, label, expected) => {
    expect(translateLabel(label, source, target)?.name).toBe(expected);
  });
});
