import fc from 'fast-check';
import { createErrorResponse, FakeApi } from '../../tests/fakeApi';
import { createDocument, createDuty } from '../../tests/records';
import { startDevice, type TestDevice } from '../../tests/testDevice';
import { getConflictingRecord } from '..';

let api: FakeApi;
let device: TestDevice;
beforeEach(async () => {
  api = new FakeApi();
  device = await startDevice(api);
});

const listServerNumbers = () => api.listRecords('alex', 'document').map(({ number }) => number);
const getDocument = (id: string) => device.findDocument(id) ?? createDocument(id);

async function downloadDocuments(count: number): Promise<void> {
  for (let index = 0; index < count; index++)
    api.storeRecord('alex', 'document', `d${index}`, createDocument(''));
  await device.client.refresh();
}

test('a record saved offline survives a restart and arrives once when its response is lost', async () => {
  api.isOffline = true;
  await device.saveDocument('a', 'M-2');
  await device.restart();
  expect(device.findDocument('a')?.number).toBe('M-2');

  api.isOffline = false;
  api.lostResponseCount = 1;
  await device.restart();
  await device.restart();
  expect(api.appliedWrites).toHaveLength(1);
  expect(device.writes).toEqual([]);
});

test('successive offline edits use the version from the preceding response', async () => {
  api.isOffline = true;
  for (const number of ['M-1', 'M-2', 'M-3']) await device.saveDocument('a', number);
  api.isOffline = false;
  await device.restart();
  expect(listServerNumbers()).toEqual(['M-3']);
  expect(device.writes).toEqual([]);
});

test('an editor that opened before its own write was confirmed causes no conflict', async () => {
  api.isOffline = true;
  await device.saveDocument('a', 'M-1');
  const opened = getDocument('a');
  api.isOffline = false;
  await device.flush();
  await device.client.saveRecord('document', { ...opened, number: 'M-2' }, 'Medical');
  await device.flush();
  expect(listServerNumbers()).toEqual(['M-2']);
});

test("an editor that opened before another device's change causes a conflict", async () => {
  await device.saveDocument('a', 'M-1');
  const opened = getDocument('a');
  api.storeRecord('alex', 'document', 'a', { ...opened, number: 'theirs' });
  await device.client.refresh();
  await device.client.saveRecord('document', { ...opened, number: 'mine' }, 'Medical');
  await device.flush();
  expect(device.writes).toMatchObject([{ status: 'conflict' }]);
});

test.each([false, true])('undo restores a deleted record (offline: %s)', async (isOffline) => {
  await device.saveDocument('a', 'M-1');
  api.isOffline = isOffline;
  const undoDeletion = await device.client.deleteRecord('document', getDocument('a'), 'Medical');
  await device.flush();
  expect(device.findDocument('a')).toBeUndefined();

  await undoDeletion();
  api.isOffline = false;
  await device.client.refresh();
  await device.client.refresh();
  expect(listServerNumbers()).toEqual(['M-1']);
  expect(device.writes).toEqual([]);
});

describe('a rejected record', () => {
  beforeEach(async () => {
    api.intercept = ({ body }) =>
      body.number === 'bad' ? createErrorResponse(422, 'validation_failed') : undefined;
    await device.saveDocument('a', 'bad');
  });

  test('stays visible', () => {
    expect(device.client.session.account.getRecordView('document').writesById.get('a')?.status).toBe(
      'rejected',
    );
    expect(device.findDocument('a')?.number).toBe('bad');
  });

  test('is replaced by an edit', async () => {
    await device.saveDocument('a', 'good');
    expect(listServerNumbers()).toEqual(['good']);
    expect(device.writes).toEqual([]);
  });

  test('is deleted without a request', async () => {
    await device.client.deleteRecord('document', getDocument('a'), 'Medical');
    await device.flush();
    expect(api.requests.filter(({ method }) => method === 'delete')).toEqual([]);
    expect(device.writes).toEqual([]);
  });
});

describe('two devices edit one record', () => {
  let conflictId: string;
  beforeEach(async () => {
    await device.saveDocument('a', 'original');
    const otherDevice = await startDevice(api);
    api.isOffline = true;
    await device.saveDocument('a', 'draft');
    await device.saveDocument('a', 'mine');
    api.isOffline = false;
    await otherDevice.saveDocument('a', 'theirs');
    await device.restart();
    conflictId = device.writes[0]?.id ?? '';
  });

  test('neither edit is lost before the pilot chooses', () => {
    expect(device.findDocument('a')?.number).toBe('mine');
    expect(device.writes.map(getConflictingRecord)).toMatchObject([{ number: 'theirs' }]);
    expect(listServerNumbers()).toEqual(['theirs']);
  });

  test('keepMine overwrites the server', async () => {
    await device.client.keepMine(conflictId);
    await device.flush();
    expect(listServerNumbers()).toEqual(['mine']);
  });

  test("keepTheirs shows the server's record", async () => {
    await device.client.keepTheirs(conflictId);
    expect(device.findDocument('a')?.number).toBe('theirs');
  });

  test('a further edit does not overwrite the server', async () => {
    await device.saveDocument('a', 'mine again');
    expect(listServerNumbers()).toEqual(['theirs']);
    expect(device.writes).toMatchObject([{ status: 'conflict' }]);
  });
});

test('keepMine restores a record that another device deleted', async () => {
  await device.saveDocument('a', 'original');
  api.storeRecord('alex', 'document', 'a', null);
  await device.saveDocument('a', 'mine');
  await device.client.keepMine(device.writes[0]?.id ?? '');
  await device.flush();
  expect(listServerNumbers()).toEqual(['mine']);
});

test('a replayed response does not restore a record that was deleted since', async () => {
  api.lostResponseCount = 1;
  await device.saveDocument('a', 'M-1');
  api.storeRecord('alex', 'document', 'a', null);
  await device.restart();
  expect(device.findDocument('a')).toBeUndefined();
});

test('an edit after a queued import uses the version from the import response', async () => {
  const record = createDuty('a');
  api.intercept = ({ url }) =>
    url === '/duties/import'
      ? { data: { duties: [api.storeRecord('alex', 'duty', 'a', record)], deletedIds: [] } }
      : undefined;
  api.isOffline = true;
  await device.client.enqueueWrite({
    type: 'roster.import',
    label: 'Import',
    request: { method: 'post', url: '/duties/import' },
    changes: [{ kind: 'duty', id: 'a', record }],
  });
  await device.client.saveRecord('duty', { ...record, title: 'edited' }, 'Duty');
  api.isOffline = false;
  await device.restart();
  expect(api.listRecords('alex', 'duty')).toMatchObject([{ title: 'edited' }]);
});

test('saving one of many records rewrites one chunk', async () => {
  await downloadDocuments(1_200);
  const setItem = jest.spyOn(device.storage, 'setItem');
  await device.saveDocument('d700', 'edited');
  await device.client.refresh();
  expect(setItem.mock.calls.filter(([key]) => key.includes('/records/'))).toHaveLength(1);
});

test('a save in a stale browser tab does not hide the records that another tab downloaded', async () => {
  const staleTab = await device.startSecondClient();
  await downloadDocuments(3);
  await staleTab.saveRecord('document', createDocument('new'), 'Medical');
  await staleTab.session.account.synchronizer.flush();
  await device.restart();
  expect(device.client.listRecords('document')).toHaveLength(4);
});

test('a failed download stays reported after a flush with nothing to send', async () => {
  api.intercept = ({ url }) => (url === '/sync' ? createErrorResponse(503, 'unavailable') : undefined);
  await device.client.refresh();
  await device.flush();
  expect(device.client.session.account.synchronizer.state.getState().error).toMatchObject({ status: 503 });
});

test('an unreadable chunk is downloaded again', async () => {
  await downloadDocuments(450);
  device.values.set([...device.values.keys()].find((key) => key.endsWith('/document/1')) ?? '', '[{"id"');
  await device.restart();
  expect(device.client.listRecords('document')).toHaveLength(450);
});

test('records that a full store could not take are downloaded again', async () => {
  const setItem = jest.spyOn(device.storage, 'setItem').mockRejectedValue(new Error('disk is full'));
  await downloadDocuments(3);
  expect(device.client.session.account.synchronizer.state.getState().error).toMatchObject({
    name: 'StorageError',
  });
  setItem.mockRestore();
  await device.client.refresh();
  expect(device.client.listRecords('document')).toHaveLength(3);
});

test('the server ends with what the device showed, after any sequence of edits and faults', async () => {
  const action = fc.constantFrom('save', 'save', 'delete', 'toggleNetwork', 'loseResponse', 'restart');
  const steps = fc.array(fc.tuple(action, fc.constantFrom('a', 'b')), { maxLength: 25, size: 'max' });
  const property = fc.asyncProperty(steps, async (sequence) => {
    api = new FakeApi();
    device = await startDevice(api);
    const expected = new Map<string, string>();
    for (const [index, [name, id]] of sequence.entries()) {
      if (name === 'save') {
        await device.saveDocument(id, `M-${index}`);
        expected.set(id, `M-${index}`);
      }
      if (name === 'delete' && expected.delete(id))
        await device.client.deleteRecord('document', getDocument(id), '');
      if (name === 'toggleNetwork') api.isOffline = !api.isOffline;
      if (name === 'loseResponse') api.lostResponseCount = 1;
      if (name === 'restart') await device.restart();
    }
    Object.assign(api, { isOffline: false, lostResponseCount: 0 });
    await device.restart();
    expect(device.writes).toEqual([]);
    expect(listServerNumbers().sort()).toEqual([...expected.values()].sort());
  });
  await fc.assert(property, { seed: 7, numRuns: 100 });
});
