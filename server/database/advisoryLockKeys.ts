/** PostgreSQL scopes these to one database, and releases a lock when its session ends. */
export const ADVISORY_LOCK_KEYS = { migration: 1, rateSync: 2 };
