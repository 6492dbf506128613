function loadTokenProvider(nativeModule) {
  jest.resetModules();
  jest.spyOn(require('react-native').TurboModuleRegistry, 'get').mockReturnValue(nativeModule);
  return require('../../../src/platform/drive/nativeTokenProvider').nativeTokenProvider;
}

it('loads on a platform without the native module', () => {
  expect(() => loadTokenProvider(null)).not.toThrow();
});

it('names the missing native module when it is called', async () => {
  await expect(loadTokenProvider(null).getAccessToken(false)).rejects.toThrow('NativeDriveAuthorization');
});

it.each([true, false])('passes isInteractive %s to the native module', async (isInteractive) => {
  const authorize = jest.fn().mockResolvedValue('accessToken');

  await loadTokenProvider({ authorize }).getAccessToken(isInteractive);

  expect(authorize).toHaveBeenCalledWith(isInteractive);
});

it.each(['accessToken', null])('resolves with the native result %s', async (accessToken) => {
  const tokenProvider = loadTokenProvider({ authorize: async () => accessToken });

  expect(await tokenProvider.getAccessToken(false)).toBe(accessToken);
});

it.each([
  ['4', 'signedOut'],
  ['7', 'offline'],
  ['8', 'retryLater'],
  ['10', 'unknown'],
  ['16', 'signedOut'],
  ['17', 'signedOut'],
  ['unknown', 'unknown'],
])('maps status code %s to %s', async (statusCode, code) => {
  const error = Object.assign(new Error('ApiException'), { code: statusCode });
  const tokenProvider = loadTokenProvider({ authorize: () => Promise.reject(error) });

  await expect(tokenProvider.getAccessToken(false)).rejects.toMatchObject({ code });
});

it('clears a rejected token in the native module', async () => {
  const clearToken = jest.fn().mockResolvedValue();

  await loadTokenProvider({ clearToken }).clearAccessToken('accessToken');

  expect(clearToken).toHaveBeenCalledWith('accessToken');
});
