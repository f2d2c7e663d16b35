import { createKeychainAppLock } from './keychainAppLock';

function createError(code) {
  return Object.assign(new Error(code), { code });
}

/** Android prompts on the write and iOS on the read, as in the library's native modules. */
function createKeychainDouble({
  platform = 'ios',
  hasPasscode = true,
  promptErrorCode = null,
  isServiceInvalid = (_service) => false,
  isInBackground = () => false,
} = {}) {
  const items = new Map();
  const showPrompt = jest.fn(() => {
    if (promptErrorCode) {
      throw createError(promptErrorCode);
    }
  });
  const keychain = {
    ACCESS_CONTROL: { BIOMETRY_ANY_OR_DEVICE_PASSCODE: 'BiometryAnyOrDevicePasscode' },
    ACCESSIBLE: {},
    STORAGE_TYPE: {},
    isPasscodeAuthAvailable: async () => hasPasscode,
    async setGenericPassword(username, password, { service, accessControl }) {
      if (isServiceInvalid(service)) {
        throw createError('E_AUTH_INVALIDATED');
      }
      if (accessControl && platform === 'android') {
        showPrompt(accessControl);
      }
      items.set(service, { username, password, accessControl });
    },
    async getGenericPassword({ service }) {
      const item = items.get(service) ?? false;
      if (item.accessControl && platform === 'ios') {
        showPrompt(item.accessControl);
      }
      return item;
    },
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
  return { appLock: createKeychainAppLock(keychain, isInBackground), items, showPrompt };
}

describe.each(['android', 'ios'])('on %s', (platform) => {
  it('authenticates with one prompt that also accepts the passcode', async () => {
    const { appLock, showPrompt } = createKeychainDouble({ platform });

    expect(await appLock.authenticate('Unlock')).toBe('authenticated');
    expect(showPrompt.mock.calls).toEqual([['BiometryAnyOrDevicePasscode']]);
  });

  it.each([null, 'E_AUTH_CANCELED'])(
    'leaves no item after prompt error %s',
    async (promptErrorCode) => {
      const { appLock, items } = createKeychainDouble({ platform, promptErrorCode });

      await appLock.authenticate('Unlock');

      expect(items.size).toBe(0);
    },
  );

  it.each([
    'E_AUTH_CANCELED',
    'E_AUTH_ERROR',
    'E_AUTH_INTERACTION_NOT_ALLOWED',
    'E_BIOMETRIC_LOCKOUT',
    'E_BIOMETRIC_LOCKOUT_PERMANENT',
    'E_BIOMETRIC_TIMEOUT',
  ])('returns rejected without a second prompt for %s', async (promptErrorCode) => {
    const { appLock, showPrompt } = createKeychainDouble({ platform, promptErrorCode });

    expect(await appLock.authenticate('Unlock')).toBe('rejected');
    expect(showPrompt).toHaveBeenCalledTimes(1);
  });
});

it('returns unavailable when the passcode was removed', async () => {
  const { appLock } = createKeychainDouble({ hasPasscode: false });

  expect(await appLock.authenticate('Unlock')).toBe('unavailable');
});

it('still prompts when the key of an earlier attempt was invalidated', async () => {
  const { appLock, showPrompt } = createKeychainDouble({
    platform: 'android',
    isServiceInvalid: (service) => service === 'appLock',
  });

  expect(await appLock.authenticate('Unlock')).toBe('authenticated');
  expect(showPrompt).toHaveBeenCalledTimes(1);
});

it('returns unavailable when the keystore cannot hold any key', async () => {
  const { appLock } = createKeychainDouble({ isServiceInvalid: () => true });

  expect(await appLock.authenticate('Unlock')).toBe('unavailable');
});

it('returns rejected without a prompt in the background', async () => {
  const { appLock, showPrompt } = createKeychainDouble({ isInBackground: () => true });

  expect(await appLock.authenticate('Unlock')).toBe('rejected');
  expect(showPrompt).not.toHaveBeenCalled();
});

it('returns rejected when leaving the app fails the prompt with an internal error', async () => {
  const { appLock } = createKeychainDouble({
    promptErrorCode: 'E_INTERNAL_ERROR',
    isInBackground: jest.fn(() => true).mockReturnValueOnce(false),
  });

  expect(await appLock.authenticate('Unlock')).toBe('rejected');
});
