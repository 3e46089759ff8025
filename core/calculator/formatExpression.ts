import { endsWithOperand, OPERATORS, tokenizeExpression } from './expressionSyntax';
import { formatDecimal } from '../money/formatDecimal';

/** Applies the separators of `locale` and spaces the operators, such as "1,200 × 4 + 10%". */
export function formatExpression(expression: string, locale: string): string {
  return tokenizeExpression(expression)
    .map((token, index, tokens) => {
      const isBinaryOperator =
        OPERATORS.includes(token) && endsWithOperand(tokens[index - 1] ?? '');
      return isBinaryOperator ? ` ${token} ` : formatDecimal(token, locale);
    })
    .join('');
}
