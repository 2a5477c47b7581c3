import { defineConfig } from 'drizzle-kit';

export default defineConfig({
  dialect: 'sqlite',
  casing: 'snake_case',
  schema: './app/db/schema/index.ts',
  out: './app/db/migrations',
});
