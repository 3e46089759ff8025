/**
 * What the recognizer, which knows only Chinese and ASCII, returns for a printed character.
 * Keys and the space-separated values are folded; Greek and Cyrillic are read as capitals.
 */
// prettier-ignore
export const LOOKALIKES: Record<string, string> = {
  i: '1 l !', l: '1 i !', o: '0', s: '5',

  α: 'a', δ: 'a', ε: 'e', η: 'h', θ: 'o 0', ι: 'i 1', κ: 'k', λ: 'a n', μ: 'm', ν: 'n', ξ: 'e',
  ο: 'o 0', π: 'n ii ti ni', ρ: 'p', σ: 'e z s 2', τ: 't', υ: 'y', φ: 'o 0', ω: 'q o',

  а: 'a', б: 'b 6', в: 'b', г: 'r t f', д: 'a d', е: 'e', з: '3', и: 'n h u w m', і: 'i 1', к: 'k',
  л: 'n a ji', м: 'm', н: 'h', о: 'o 0', п: 'n m ii ti', р: 'p', с: 'c', т: 't', у: 'y 9', ч: '4 y',
  ы: 'bi bl b', ь: 'b',

  合: '台', 計: '计 言十 十', 计: '計 十', 額: '额 客', 込: '达', 抜: '拔', 対: '对', 費: '费', 値: '值',
  預: '预', 釣: '钓', 総: '总', 請: '请', 買: '买', 現: '现', 領: '领', 収: '收', 録: '绿 录',
};
