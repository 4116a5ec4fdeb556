const {once} = require('node:events');
const http = require('node:http');
const sirv = require('sirv');

// The app is offline: the browser refuses every request to another origin.
const CONTENT_SECURITY_POLICY = [
  "default-src 'self' blob: data: 'unsafe-inline' 'unsafe-eval'",
  "base-uri 'self'",
  "form-action 'self'",
  "frame-ancestors 'self'",
].join('; ');

function setHeaders(response) {
  response.setHeader('Content-Security-Policy', CONTENT_SECURITY_POLICY);
  response.setHeader('X-Content-Type-Options', 'nosniff');
}

/**
 * Serves `dir` to this computer only, and resolves once it listens. Port 0
 * picks a free port.
 */
async function serve({dir, port}) {
  // `dev` looks files up at each request and has the browser revalidate them,
  // so a rebuild shows at the next load.
  const server = http.createServer(
    sirv(dir, {dev: true, etag: true, setHeaders}),
  );
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server;
}

module.exports = {serve};
