/** Gives the open page a device lock: Chromium's virtual authenticator. */
async function addDeviceLock(app) {
  const session = await app.context.newCDPSession(app.page);
  await session.send('WebAuthn.enable');
  const {authenticatorId} = await session.send(
    'WebAuthn.addVirtualAuthenticator',
    {
      options: {
        protocol: 'ctap2',
        transport: 'internal',
        hasUserVerification: true,
        isUserVerified: true,
      },
    },
  );
  const send = (command, params) =>
    session.send(`WebAuthn.${command}`, {authenticatorId, ...params});
  return {
    /** Whether the next prompts are answered by the owner. */
    recognises: (isUserVerified) => send('setUserVerified', {isUserVerified}),
    losePasskeys: () => send('clearCredentials'),
  };
}

const lockSwitch = (app) => app.page.getByRole('switch', {name: 'App lock'});

/** Turns App lock on, which leaves the app locked and on Settings. */
async function turnLockOn(app) {
  await app.openTab('Settings');
  await lockSwitch(app).click();
  await app.button('Replace a lost passkey').waitFor();
}

/** A headless tab is never hidden, so the page is told that it was. */
const visitAnotherTab = (app) =>
  app.page.evaluate(() => {
    for (const value of ['hidden', 'visible']) {
      Object.defineProperty(document, 'visibilityState', {
        value,
        configurable: true,
      });
      document.dispatchEvent(new Event('visibilitychange'));
    }
  });

module.exports = {addDeviceLock, lockSwitch, turnLockOn, visitAnotherTab};
