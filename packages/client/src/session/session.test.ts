import { createErrorResponse, FakeApi } from '../../tests/fakeApi';
import { startDevice, TestDevice } from '../../tests/testDevice';

let api: FakeApi;
beforeEach(() => {
  api = new FakeApi();
});

test('starts signed out on a new device', async () => {
  const device = new TestDevice(api);
  await device.client.start();
  expect(device.status).toBe('signedOut');
});

test('opens the stored session while the server is unreachable', async () => {
  const device = await startDevice(api);
  api.isOffline = true;
  await device.restart();
  expect(device.client.session.state.getState()).toMatchObject({ status: 'signedIn', user: { id: 'alex' } });
  expect(device.client.activity.getState().isOnline).toBe(false);
});

test('keeps the token out of ordinary storage', async () => {
  const device = await startDevice(api);
  expect([...device.values.values()].join()).not.toContain('token-');
});

test('ignores a token that outlived an uninstall', async () => {
  const device = await startDevice(api);
  device.values.clear();
  await device.restart();
  expect(device.status).toBe('signedOut');
});

test('a storage failure at start opens Sign in and keeps the queue', async () => {
  const device = await startDevice(api);
  api.isOffline = true;
  await device.saveDocument('a', 'M-2');
  jest.spyOn(device.storage, 'getAllKeys').mockRejectedValueOnce(new Error('I/O error'));
  await device.restart();
  expect(device.status).toBe('signedOut');

  api.isOffline = false;
  await device.signIn('alex');
  expect(api.appliedWrites).toHaveLength(1);
});

test('a 401 expires the session, and the queue is sent after the next sign-in', async () => {
  const device = await startDevice(api);
  api.userIdByToken.clear();
  await device.saveDocument('a', 'M-2');
  await device.restart();
  expect(device.status).toBe('expired');
  expect(device.findDocument('a')?.number).toBe('M-2');

  await device.signIn('alex');
  expect(api.listRecords('alex', 'document')).toMatchObject([{ number: 'M-2' }]);
});

test("a captive portal's 401 leaves the session open", async () => {
  const device = await startDevice(api);
  api.intercept = () => ({ status: 401, data: '<html>Log in</html>', contentType: 'text/html' });
  await device.client.refresh();
  expect(device.status).toBe('signedIn');
});

test('a wrong password leaves the current session open', async () => {
  const device = await startDevice(api);
  api.intercept = () => createErrorResponse(401, 'invalid_credentials', 'Wrong password.');
  await expect(device.signIn('alex')).rejects.toThrow('Wrong password.');
  expect(device.status).toBe('signedIn');
});

test('sign-out removes all stored data and calls every listener, also offline', async () => {
  const device = await startDevice(api);
  await device.saveDocument('a', 'M-2');
  api.isOffline = true;
  await device.saveDocument('b', 'M-3');
  const listener = jest.fn();
  device.client.addSignOutListener(() => Promise.reject(new Error('Clean-up failed.')));
  device.client.addSignOutListener(listener);

  await device.client.auth.signOut();

  expect([...device.values.keys(), ...device.secureValues.keys()]).toEqual([]);
  expect(device.client.listRecords('document')).toEqual([]);
  expect(listener).toHaveBeenCalledWith({ userId: 'alex', isDataKept: false });
});

test('sign-out calls a listener that is removed when the status changes', async () => {
  const { client } = await startDevice(api);
  const listener = jest.fn();
  client.session.state.subscribe(client.addSignOutListener(listener));
  await client.auth.signOut();
  expect(listener).toHaveBeenCalledTimes(1);
});

test('sign-out aborts a request in progress', async () => {
  const device = await startDevice(api);
  api.intercept = async ({ url }) => (url === '/me' ? void (await device.client.auth.signOut()) : undefined);
  await expect(device.client.api.get('/me')).rejects.toMatchObject({ kind: 'aborted' });
});

test("another account neither sees nor sends an expired account's writes", async () => {
  const device = await startDevice(api);
  api.userIdByToken.clear();
  await device.saveDocument('a', 'M-2');

  await device.signIn('sam');
  expect(device.client.listRecords('document')).toEqual([]);
  expect(api.appliedWrites).toEqual([]);

  await device.client.auth.signOut();
  await device.signIn('alex');
  expect(api.appliedWrites).toMatchObject([{ userId: 'alex' }]);
});

test('a profile update survives an offline restart', async () => {
  const device = await startDevice(api);
  await device.client.updateProfile({ homeBase: 'EDDF' });
  api.isOffline = true;
  await device.restart();
  expect(device.client.session.state.getState().user?.homeBase).toBe('EDDF');
});
