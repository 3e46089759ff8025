import Big from 'big.js';
import { customType } from 'drizzle-orm/sqlite-core';

import { quoteSchema, type Quote } from '@core/money/quote';

/** The primary key of a table that holds at most one row. */
export const SINGLE_ROW_ID = 1;

/** A `Big` stored as decimal text, because SQLite's REAL would round it. */
export const decimal = customType<{ data: Big; driverData: string }>({
  dataType: () => 'text',
  toDriver: (value) => value.toFixed(),
  fromDriver: (text) => new Big(text),
});

export const quoteJson = customType<{ data: Quote; driverData: string }>({
  dataType: () => 'text',
  toDriver: (quote) => JSON.stringify(quote),
  fromDriver: (json) => quoteSchema.parse(JSON.parse(json)),
});

export const quoteListJson = customType<{ data: Quote[]; driverData: string }>({
  dataType: () => 'text',
  toDriver: (quotes) => JSON.stringify(quotes),
  fromDriver: (json) => quoteSchema.array().parse(JSON.parse(json)),
});
