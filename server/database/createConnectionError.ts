import type { Client } from 'pg';

const LOGIN_REMEDY = 'Correct the user and password in DATABASE_URL.';
const DEFAULT_REMEDY =
  'Start PostgreSQL, or set DATABASE_URL to the address and login of one that runs.';

const REMEDIES_BY_SQLSTATE: Record<string, string> = {
  '28000': LOGIN_REMEDY,
  '28P01': LOGIN_REMEDY,
  '3D000': 'Create the database, or correct its name in DATABASE_URL.',
};

/** Describes a failed connection attempt for the operator, without the password. */
export function createConnectionError({ host, port }: Client, cause: NodeJS.ErrnoException): Error {
  // Node leaves the message empty when every address of a host refuses the connection.
  const { code = '', message } = cause;
  const remedy = REMEDIES_BY_SQLSTATE[code] ?? DEFAULT_REMEDY;
  return new Error(
    `Cannot connect to PostgreSQL at ${host}:${port} (${message || code}). ${remedy}`
  );
}
