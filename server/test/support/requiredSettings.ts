import { randomUUID } from 'node:crypto';

export const REQUIRED_SETTINGS = {
  PUBLIC_URL: 'https://forms.example.com',
  GOOGLE_CLIENT_ID: 'client-id',
  GOOGLE_CLIENT_SECRET: randomUUID(),
  SERVER_SECRET: randomUUID(),
  DATABASE_PATH: ':memory:',
};
