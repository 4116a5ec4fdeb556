const {once} = require('node:events');
const net = require('node:net');

// Browser storage belongs to an origin, so changing this number would hide
// every user's library.
const DEFAULT_PORT = 4780;

// A browser reaches "localhost" at either address.
const LOOPBACK = ['127.0.0.1', '::1'];

function portFrom({PORT}) {
  if (!PORT) {
    return DEFAULT_PORT;
  }
  const port = Number(PORT);
  if (!Number.isInteger(port) || port < 1 || port > 65535) {
    throw new Error(`PORT must be a number from 1 to 65535, not "${PORT}".`);
  }
  return port;
}

async function isTaken(port, host) {
  const probe = net.createServer();
  try {
    await once(probe.listen(port, host), 'listening');
  } catch (error) {
    // Any other error means that this computer lacks the address, or is one
    // that the real server will report.
    return error.code === 'EADDRINUSE';
  }
  await once(probe.close(), 'close');
  return false;
}

async function requireFreePort(port) {
  for (const host of LOOPBACK) {
    if (await isTaken(port, host)) {
      throw new Error(
        `Port ${port} is in use. If Reference Moodboard is already running, ` +
          `open http://localhost:${port}. Otherwise stop the program that ` +
          'uses the port, or set PORT to another one. The browser keeps a ' +
          'separate library for each port.',
      );
    }
  }
}

module.exports = {DEFAULT_PORT, portFrom, requireFreePort};
