import { Linking } from 'react-native';

import { nativeLinkService } from '../../src/platform/nativeLinkService';

const URL = 'colorblocks://day/2027-03-10';

it.each([
  [URL, URL],
  [undefined, null],
])('converts the initial URL %s to %s', async (initialUrl, expected) => {
  Linking.getInitialURL.mockResolvedValueOnce(initialUrl);

  expect(await nativeLinkService.getInitialUrl()).toBe(expected);
});

it('passes the URL of a url event to the listener', () => {
  const listener = jest.fn();
  nativeLinkService.subscribeToUrls(listener);

  const [, handleEvent] = Linking.addEventListener.mock.calls.findLast(([type]) => type === 'url');
  handleEvent({ url: URL });

  expect(listener).toHaveBeenCalledWith(URL);
});
