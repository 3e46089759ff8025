import { translateLabel } from '../translateLabel';

describe.each([
  {
    rule: 'matches the whole name before its words',
    cases: [
      ['zh', '蚂蚁上树', 'Glass noodles with minced pork'],
      ['fr', 'Pommes de terre', 'Potatoes'],
      ['es', 'Arroz con leche', 'Rice pudding'],
    ],
  },
  {
    rule: 'finds no shorter term inside a known word',
    cases: [
      ['ko', '김치찌개', 'Kimchi stew'],
      ['zh', '西红柿', 'Tomato'],
      ['th', 'ปลาหมึก', 'Squid'],
      ['it', 'Pesce spada', 'Swordfish'],
    ],
  },
  {
    rule: 'prefers the vocabulary of the language to a shared term',
    cases: [
      ['zh', '木耳炒肉', 'Stir-fried pork with wood ear mushrooms'],
      ['de', 'Gebackener Camembert', 'Fried camembert'],
    ],
  },
  {
    rule: 'ignores case and width',
    cases: [
      ['it', 'ZUPPA DI PESCE', 'Fish soup'],
      ['ja', 'ｶﾚｰﾗｲｽ', 'Curry rice'],
    ],
  },
  {
    rule: 'tolerates missing accents and marks',
    cases: [
      ['fr', 'Poulet roti', 'Roast chicken'],
      ['vi', 'Com ga nuong', 'Grilled chicken rice'],
      ['th', 'ตมยำกุง', 'Tom yum shrimp soup'],
      ['de', 'Kaesespaetzle', 'Cheese spaetzle'],
    ],
  },
  {
    rule: 'tolerates a wrong voicing mark in a long term',
    cases: [['ja', 'ハンパーグ', 'Hamburg steak']],
  },
  {
    rule: 'tells words apart by their accents',
    cases: [
      ['vi', 'Bò', 'Beef'],
      ['vi', 'Bơ', 'Butter'],
      ['vi', 'Dừa', 'Coconut'],
      ['vi', 'Dứa', 'Pineapple'],
    ],
  },
  {
    rule: 'tolerates plurals',
    cases: [
      ['es', 'Ensaladas', 'Salad'],
      ['it', 'Torta di mele', 'Apple cake'],
      ['pt', 'Camarões', 'Shrimp'],
    ],
  },
  {
    rule: 'selects the meaning of an ambiguous word by its phrase',
    cases: [
      ['es', 'Tacos de cola', 'Oxtail tacos'],
      ['es', 'Cola de langosta', 'Lobster tail'],
      ['es', 'Ron con cola', 'Rum with cola'],
      ['es', 'Agua de tuna', 'Prickly pear drink'],
      ['zh', '烤肠', 'Grilled sausage'],
    ],
  },
  {
    rule: 'tolerates the gender and case of an adjective',
    cases: [
      ['es', 'Berenjenas fritas', 'Fried eggplant'],
      ['it', 'Verdure grigliate', 'Grilled vegetables'],
      ['de', 'Wurst mit süßem Senf', 'Sausage with sweet mustard'],
    ],
  },
  {
    rule: 'splits a German compound',
    cases: [
      ['de', 'Kürbiscremesuppe', 'Pumpkin cream soup'],
      ['de', 'Kalbsleber', 'Veal liver'],
      ['de', 'Erdbeerkuchen', 'Strawberry cake'],
    ],
  },
  {
    rule: 'tolerates missing spaces',
    cases: [
      ['it', 'Pizzaconfunghi', 'Pizza with mushrooms'],
      ['it', 'Zuppadipesce', 'Fish soup'],
    ],
  },
  {
    rule: 'tolerates extra spaces',
    cases: [
      ['ko', '김 치 볶 음 밥', 'Kimchi fried rice'],
      ['it', 'T I R A M I S U', 'Tiramisu'],
    ],
  },
  {
    rule: 'reads every form of a Han character',
    cases: [
      ['zh', '雞肉炒飯', 'Chicken fried rice'],
      ['zh', '蔥油餅', 'Scallion pancake'],
      ['ja', '烧き鱼定食', 'Grilled fish set meal'],
    ],
  },
  {
    rule: 'reads hiragana and katakana alike',
    cases: [
      ['ja', 'マグロ', 'Tuna'],
      ['ja', 'かれー', 'Curry'],
    ],
  },
  {
    rule: 'reads the characters that OCR confuses with kana',
    cases: [
      ['ja', '力ツカレ一', 'Pork cutlet curry'],
      ['ja', 'ラ-メン', 'Ramen'],
    ],
  },
  { rule: 'reads a digit inside a word as a letter', cases: [['it', 'M0zzarella', 'Mozzarella']] },
  {
    rule: 'corrects one wrong, missing or extra letter in a long term',
    cases: [
      ['it', 'Tagliatclle', 'Tagliatelle'],
      ['de', 'Schnizel', 'Schnitzel'],
      ['it', 'Mozzarrella', 'Mozzarella'],
      ['ko', '비범밥', 'Bibimbap'],
    ],
  },
  {
    rule: 'reads loanwords',
    cases: [
      ['de', 'Pizza Funghi', 'Mushroom pizza'],
      ['id', 'Es Lemon Tea', 'Iced lemon tea'],
      ['fr', 'Pad thai au poulet', 'Pad thai with chicken'],
    ],
  },
  {
    rule: 'reads a foreign dish under its translation',
    cases: [
      ['ja', '麻婆豆腐', 'Mapo tofu'],
      ['de', 'Milchreis', 'Rice pudding'],
    ],
  },
  {
    rule: 'reads a word by its position',
    cases: [
      ['ja', 'アイスラテ', 'Iced latte'],
      ['ja', 'いちごアイス', 'Strawberry ice cream'],
      ['ja', 'たこ唐揚げ', 'Deep-fried octopus'],
      ['ko', '탕수육(소)', 'Sweet and sour pork (small)'],
    ],
  },
  {
    rule: 'reads a name that is printed with a digit or a comma',
    cases: [
      ['it', 'Pizza 4 formaggi', 'Four-cheese pizza'],
      ['it', 'Spaghetti aglio, olio', 'Spaghetti with garlic and oil'],
    ],
  },
  {
    rule: 'translates a bilingual label once',
    cases: [['zh', '蛋炒饭 Egg Fried Rice', 'Egg fried rice']],
  },
])('$rule', ({ cases }) => {
  it.each(cases)('%s: %s', (language, label, expected) => {
    expect(translateLabel(label, language, 'en')).toMatchObject({
      name: expected,
      isPartial: false,
    });
  });
});
