import { kebabCase } from 'es-toolkit';

/** Numbers in `style` are pixels. */
export function createElementHtml(className, style, content = '') {
  const declarations = Object.entries(style)
    .filter(([, value]) => value !== undefined)
    .map(
      ([name, value]) => `${kebabCase(name)}:${typeof value === 'number' ? `${value}px` : value}`
    );
  return `<div class="${className}" style="${declarations.join(';')}">${content}</div>`;
}
