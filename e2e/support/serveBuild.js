/**
 * Serves a Vite build on a free loopback port. With `apiUrl`, every path
 * outside `base` goes to the API, as in production.
 *
 * @returns {Promise<{url: string, close: () => Promise<void>}>}
 */
export async function serveBuild(outDir, {base = '/', apiUrl} = {}) {
  const {preview} = await import('vite');
  const proxy = apiUrl && {[`^(?!${base})`]: {target: apiUrl, ws: true}};
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    base,
    build: {outDir},
    preview: {host: '127.0.0.1', port: 0, proxy},
  });
  return {
    url: `http://127.0.0.1:${server.httpServer.address().port}`,
    close: () => server.close(),
  };
}
