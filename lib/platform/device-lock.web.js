// A passkey on this device stands in for its lock. No server is there to check
// a signature, so the answer is the authenticator's "user verified" flag.
const FLAGS_AT = 32;
const USER_VERIFIED = 4;
const ALGORITHMS = {ES256: -7, RS256: -257};

const randomBytes = () => crypto.getRandomValues(new Uint8Array(32));

/** 'ready', or 'noAuthenticator'. */
export async function checkDeviceLock() {
  const available =
    await window.PublicKeyCredential?.isUserVerifyingPlatformAuthenticatorAvailable();
  return available ? 'ready' : 'noAuthenticator';
}

const makePasskey = (name) =>
  navigator.credentials.create({
    publicKey: {
      challenge: randomBytes(),
      rp: {name},
      user: {id: randomBytes(), name, displayName: name},
      pubKeyCredParams: Object.values(ALGORITHMS).map((alg) => ({
        type: 'public-key',
        alg,
      })),
      authenticatorSelection: {
        authenticatorAttachment: 'platform',
        userVerification: 'required',
      },
    },
  });

const checkPasskey = (passkey) =>
  navigator.credentials.get({
    publicKey: {
      challenge: randomBytes(),
      userVerification: 'required',
      allowCredentials: [
        {
          type: 'public-key',
          id: new Uint8Array(passkey),
          transports: ['internal'],
        },
      ],
    },
  });

/**
 * Shows the system's prompt. Resolves to `{verified}`, false when cancelled, and
 * the `passkey` to pass next time. Without one, it makes one called `appName`.
 */
export async function askOwner({passkey, appName}) {
  try {
    const {rawId, response} = await (passkey
      ? checkPasskey(passkey)
      : makePasskey(appName));
    const data = response.authenticatorData ?? response.getAuthenticatorData();
    return {
      verified: Boolean(new Uint8Array(data)[FLAGS_AT] & USER_VERIFIED),
      passkey: [...new Uint8Array(rawId)],
    };
  } catch (error) {
    if (error.name === 'NotAllowedError') return {verified: false};
    throw error;
  }
}

// A page has no say in the browser's tab previews.
export const coverInSwitcher = () => {};
