import { startStaticServer } from '../../../scripts/web/staticServer';

/** Serves the exported dev entry for the whole run. Playwright calls the returned function as the teardown. */
export default async function startServer() {
  const server = await startStaticServer();
  process.env.PLAYWRIGHT_TEST_BASE_URL = server.url;
  return server.close;
}
