import { MIN_TITLE_SCALE } from './layoutSettings';
import type { MenuEntry, MenuLine } from '../MenuEntry';

/** Conjunctions and prepositions of the Latin-script menu languages. */
const CONNECTORS = 'and with in e y con al alla di de del com et au aux und mit auf'.split(' ');
const CONNECTOR_ENDING_PATTERN = new RegExp(`(?:[/&,]| (?:${CONNECTORS.join('|')}))$`, 'i');
const SPANNING_PARENTHESIS_PATTERN = /[(（][^)）]*\n[^(（]*[)）]/;

function continuesName(name: MenuLine, line: MenuLine): boolean {
  return (
    line.glyphHeight >= MIN_TITLE_SCALE * name.glyphHeight &&
    (CONNECTOR_ENDING_PATTERN.test(name.text) ||
      SPANNING_PARENTHESIS_PATTERN.test(`${name.text}\n${line.text}`))
  );
}

/** Separates the second line of a name that ends mid-phrase from the other `linesBelow` it. */
export function splitDetails(
  name: MenuLine,
  linesBelow: MenuLine[]
): Pick<MenuEntry, 'continuation' | 'details'> {
  const [firstLine, ...otherLines] = linesBelow;
  return firstLine && continuesName(name, firstLine)
    ? { continuation: firstLine, details: otherLines }
    : { details: linesBelow };
}
