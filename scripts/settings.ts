const { env } = process;

/** The addresses that the development and test scripts use, with local defaults. */
export const settings = {
  databaseUrl:
    env.DATABASE_URL ??
    'postgres://postgres@127.0.0.1:5432/florin?sslmode=disable',
  redisUrl: env.REDIS_URL ?? 'redis://127.0.0.1:6379/0',
  httpAddress: env.HTTP_ADDRESS ?? '127.0.0.1:8080',
  metroPort: Number(env.METRO_PORT ?? 8081),
  previewPort: Number(env.PREVIEW_PORT ?? 5173),
  e2eBasePort: Number(env.E2E_BASE_PORT ?? 4600),
};
