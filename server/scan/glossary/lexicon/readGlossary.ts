import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import Papa from 'papaparse';
import { z } from 'zod';

import { SOURCE_LANGUAGES, type SourceLanguage } from '../sourceLanguages';
import { type GlossaryEntry, ROLES } from './GlossaryEntry';

export interface GlossaryRow {
  entry: GlossaryEntry;
  /** The language of the `names` column. A row of `terms/` has neither. */
  language?: SourceLanguage;
  names: string[];
  synonyms: Record<SourceLanguage, string[]>;
}

export type Glossary = Record<'terms' | 'vocabulary' | 'dishes', GlossaryRow[]>;

const DATA_DIRECTORY = path.join(__dirname, '..', 'data');
const SYNONYM_SEPARATOR = ';';

const synonymsSchema = z
  .string()
  .optional()
  .transform((cell) => (cell ? cell.split(SYNONYM_SEPARATOR) : []));

const cellsSchema = z.object({
  role: z.enum(ROLES).default('dish'),
  names: synonymsSchema,
  description: z.string().optional(),
});

const languageCellsSchema = z.record(z.enum(SOURCE_LANGUAGES), synonymsSchema);

function parseRow(cells: Record<string, string>, language?: SourceLanguage): GlossaryRow {
  const { role, names, description } = cellsSchema.parse(cells);
  const synonyms = languageCellsSchema.parse(
    Object.fromEntries(SOURCE_LANGUAGES.map((column) => [column, cells[column]]))
  );
  const {
    en: [en = ''],
    es: [es = ''],
    fr: [fr = ''],
    de: [de = ''],
    ja: [ja = ''],
    zh: [zh = ''],
  } = synonyms;
  const translations = { en, es, fr, de, ja, zh };
  return { entry: { role, translations, description }, language, names, synonyms };
}

function readRows(directoryName: keyof Glossary): GlossaryRow[] {
  const directory = path.join(DATA_DIRECTORY, directoryName);
  return readdirSync(directory)
    .sort()
    .flatMap((fileName) => {
      const { data, errors } = Papa.parse<Record<string, string>>(
        readFileSync(path.join(directory, fileName), 'utf8'),
        { delimiter: '\t', header: true, skipEmptyLines: true }
      );
      const [error] = errors;
      if (error)
        throw new Error(`${directoryName}/${fileName}, row=${error.row}: ${error.message}`);
      const language = SOURCE_LANGUAGES.find((code) => fileName === `${code}.tsv`);
      return data.map((cells) => parseRow(cells, language));
    });
}

export function readGlossary(): Glossary {
  return {
    terms: readRows('terms'),
    vocabulary: readRows('vocabulary'),
    dishes: readRows('dishes'),
  };
}
