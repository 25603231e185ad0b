export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 5190);
export const API_PORT = PREVIEW_PORT + 1;
export const PREVIEW_URL = `http://127.0.0.1:${PREVIEW_PORT}`;
export const API_URL = `http://127.0.0.1:${API_PORT}`;

const databaseUrl = new URL(
  process.env.DATABASE_URL ?? 'postgresql://127.0.0.1/',
);
databaseUrl.pathname = `/dosefolio_e2e_${PREVIEW_PORT}`;

/** A database of its own on the server that `DATABASE_URL` names. */
export const E2E_DATABASE_URL = databaseUrl.href;
