import type Big from 'big.js';
import dayjs from 'dayjs';
import Papa from 'papaparse';

import { roundAmount } from '@core/money/roundAmount';

import type { HistoryEntry } from './HistoryEntry';

const COLUMNS = ['date', 'type', 'from', 'amount', 'to', 'result', 'rateUsed', 'label'];
const FORMULA_START_PATTERN = /^[=+\-@\t\r]/;
/** Spreadsheets keep 15 significant digits of a number. */
const AMOUNT_SIGNIFICANT_DIGITS = 15;
const RATE_SIGNIFICANT_DIGITS = 10;

/** Returns the rate that turns `amount` into `result`, including a rule's fees. */
function getEffectiveRate({ amount, result, quote }: HistoryEntry): Big | undefined {
  return quote?.rule && result && amount?.gt(0) ? result.div(amount) : quote?.marketRate;
}

// papaparse's `escapeFormulae` applies to every column, so it would turn a negative amount into text.
function escapeFormula(label: string): string {
  return FORMULA_START_PATTERN.test(label) ? `'${label}` : label;
}

function buildRow(entry: HistoryEntry): unknown[] {
  const { createdAt, type, from, amount, to, result, label } = entry;
  return [
    dayjs(createdAt).format('YYYY-MM-DD'),
    type,
    from,
    amount?.prec(AMOUNT_SIGNIFICANT_DIGITS).toFixed(),
    to,
    result && roundAmount(result, to),
    getEffectiveRate(entry)?.prec(RATE_SIGNIFICANT_DIGITS).toFixed(),
    label && escapeFormula(label),
  ];
}

/** Builds one row per entry. The byte order mark makes Excel read the file as UTF-8. */
export function buildHistoryCsv(entries: HistoryEntry[]): string {
  return Papa.BYTE_ORDER_MARK + Papa.unparse([COLUMNS, ...entries.map(buildRow)]);
}
