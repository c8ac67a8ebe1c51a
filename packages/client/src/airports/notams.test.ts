import { FakeApi } from '../../tests/fakeApi';
import { renderClientHook, runAction } from '../../tests/renderClientHook';
import { startDevice } from '../../tests/testDevice';
import { type AirportNotams, useAirportNotams } from './notams';

const CLOSURE = { id: 'A0001/27', text: 'RWY 09L/27R CLSD', validFrom: null, validTo: null };

async function renderNotams() {
  const response = { icao: 'EGLL', checkedAt: '2027-01-10T12:00:00Z', source: null, notams: [CLOSURE] };
  const api = new FakeApi();
  api.intercept = ({ url }) =>
    url === '/airports/EGLL/notams' ? { data: structuredClone(response) } : undefined;
  const { client } = await startDevice(api);
  const renderedData: (AirportNotams | undefined)[] = [];
  const hook = await renderClientHook(client, () => {
    const result = useAirportNotams('EGLL');
    renderedData.push(result.data);
    return result;
  });
  const waitForDecoding = async (noticeCount: number): Promise<void> => {
    while (hook.getResult().data?.notams?.length !== noticeCount) await runAction(() => undefined);
  };
  await waitForDecoding(1);
  return { ...hook, client, response, renderedData, waitForDecoding };
}

test('a refetch of the same notices does not decode them again', async () => {
  const { getResult, response, unmount } = await renderNotams();
  const notams = getResult().data?.notams;

  response.checkedAt = '2027-01-10T12:15:00Z';
  await runAction(getResult().refetch);

  expect(getResult().data?.checkedAt).toEqual(new Date(response.checkedAt));
  expect(getResult().data?.notams).toBe(notams);
  await unmount();
});

test('a second component has the decoded notices in its first render', async () => {
  const { client, getResult, unmount } = await renderNotams();
  const renderedLists: unknown[] = [];

  const second = await renderClientHook(client, () =>
    renderedLists.push(useAirportNotams('EGLL').data?.notams),
  );

  expect(renderedLists[0]).toBe(getResult().data?.notams);
  await second.unmount();
  await unmount();
});

test('the previous notices stay while a changed list is decoded', async () => {
  const { getResult, response, renderedData, waitForDecoding, unmount } = await renderNotams();
  renderedData.length = 0;

  response.notams.push({ ...CLOSURE, id: 'A0002/27', text: 'TWY A CLSD' });
  await runAction(getResult().refetch);
  await waitForDecoding(2);

  expect(renderedData).not.toContain(undefined);
  await unmount();
});
