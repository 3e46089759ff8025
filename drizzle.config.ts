import { defineConfig } from 'drizzle-kit';

/** The device database. The server's database has its own config in server/. */
export default defineConfig({
  dialect: 'sqlite',
  driver: 'expo',
  schema: './src/shared/database/schema',
  out: './src/shared/database/migrations',
});
