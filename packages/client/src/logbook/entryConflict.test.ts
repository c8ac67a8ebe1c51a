import { FakeApi } from '../../tests/fakeApi';
import { createLogEntry } from '../../tests/records';
import { renderClientHook } from '../../tests/renderClientHook';
import { startDevice, type TestDevice } from '../../tests/testDevice';
import { combineEntries, getEntryConflict } from './entryConflict';
import { saveLogEntry, useLogEntries } from './hooks';

let api: FakeApi;
let device: TestDevice;
beforeEach(async () => {
  api = new FakeApi();
  device = await startDevice(api);
});

async function chooseSources(sourcesByLabel: Record<string, string>): Promise<void> {
  const conflict = getEntryConflict(device.writes[0]!)!;
  const choices = conflict.differences.map(({ label, options }) =>
    options.find(({ source }) => source === sourcesByLabel[label])!,
  );
  await combineEntries(device.client, conflict, choices);
  await device.flush();
}

test('two devices that edit one entry lose neither edit', async () => {
  const { version } = api.storeRecord('alex', 'logEntry', 'a', createLogEntry('a'))!;
  api.storeRecord(
    'alex',
    'logEntry',
    'a',
    createLogEntry('a', { registration: 'G-WXYZ', remarks: 'Line check' }),
  );
  await saveLogEntry(device.client, createLogEntry('a', { version, remarks: 'Go-around' }));
  await device.flush();

  await chooseSources({ Registration: 'Other device', Remarks: 'Both' });
  expect(api.listRecords('alex', 'logEntry')).toMatchObject([
    { registration: 'G-WXYZ', remarks: 'Line check\nGo-around' },
  ]);
  expect(device.writes).toEqual([]);
});

describe('two devices log one sector', () => {
  beforeEach(async () => {
    const current = api.storeRecord(
      'alex',
      'logEntry',
      'a',
      createLogEntry('a', { sectorId: 's', registration: 'G-WXYZ' }),
    );
    const refusal = {
      status: 409,
      data: { code: 'sector_already_logged', message: 'Already logged.', current },
    };
    api.intercept = ({ url }) => (url === '/log-entries/b' ? refusal : undefined);
    await saveLogEntry(device.client, createLogEntry('b', { sectorId: 's', remarks: 'Go-around' }));
    await device.flush();
  });

  test('the flight counts once', async () => {
    const hook = await renderClientHook(device.client, useLogEntries);
    expect(hook.getResult()).toMatchObject([{ id: 'a' }]);
    await hook.unmount();
  });

  test('the two entries combine into one', async () => {
    await chooseSources({ Registration: 'Other device', Remarks: 'This device' });
    expect(device.client.listRecords('logEntry')).toMatchObject([
      { id: 'a', registration: 'G-WXYZ', remarks: 'Go-around' },
    ]);
    expect(device.writes).toEqual([]);
  });
});
