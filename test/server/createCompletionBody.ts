const MENU_OUTPUT = {
  kind: 'menu',
  sourceCurrency: 'JPY',
  sourceLanguage: 'ja',
  items: [
    {
      label: '醤油ラーメン',
      translatedLabel: 'Soy sauce ramen',
      amount: 980,
      description: 'Noodles in soy broth',
      section: '麺類',
      translatedSection: 'Noodles',
    },
  ],
  totals: { subtotal: null, tax: null, tip: null, total: null },
};

/** Returns a chat completion whose content is a valid one-dish menu, except for the overrides. */
export function createCompletionBody({
  output = {},
  content = JSON.stringify({ ...MENU_OUTPUT, ...output }),
  finishReason = 'stop',
}: { output?: object; content?: string | null; finishReason?: string } = {}) {
  const choice = { index: 0, finish_reason: finishReason, message: { role: 'assistant', content } };
  return JSON.stringify({ object: 'chat.completion', choices: [choice] });
}
