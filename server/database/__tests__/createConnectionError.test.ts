import { Client } from 'pg';

import { createConnectionError } from '../createConnectionError';

it.each([
  [
    '28P01',
    'password authentication failed',
    '(password authentication failed). Correct the user and password in DATABASE_URL.',
  ],
  [
    'ECONNREFUSED',
    '',
    '(ECONNREFUSED). Start PostgreSQL, or set DATABASE_URL to the address and login of one that runs.',
  ],
])('describes code=%s without the password', (code, message, expectedDetail) => {
  const client = new Client('postgres://app:hunter2@db.example:5433/pennyglass');

  const error = createConnectionError(client, Object.assign(new Error(message), { code }));

  expect(error.message).toBe(`Cannot connect to PostgreSQL at db.example:5433 ${expectedDetail}`);
});
