import { HOUR_MS } from '@downroute/aviation';
import { act, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, Modal, type ModalProps } from 'react-native';

import { createDuty } from '../../../packages/client/tests/records';
import { pressButton, renderApp, typeText } from './renderApp';

const DISCARD_TITLE = 'Discard your changes?';

function listOpenModals(): ModalProps[] {
  return screen
    .UNSAFE_queryAllByType(Modal)
    .map(({ props }) => props as ModalProps)
    .filter(({ visible }) => visible);
}

/** Android sends the key to the topmost modal, and to `BackHandler` only while there is none. */
async function pressHardwareBack(): Promise<void> {
  const closeModal = listOpenModals().at(-1)?.onRequestClose as (() => void) | undefined;
  await act(() => Promise.resolve(closeModal ? closeModal() : DeviceEventEmitter.emit('hardwareBackPress')));
}

const waitUntilGone = (text: string) => waitFor(() => expect(screen.queryByText(text)).toBeNull());

async function openCallOutSheet(): Promise<void> {
  const standby = createDuty('standby', {
    type: 'standby',
    reportAt: new Date(Date.now() - HOUR_MS).toISOString(),
    endAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });
  await renderApp({ records: { duty: [standby] } });
  await pressButton('Called out');
  await screen.findByText('Confirm call-out');
}

describe('in an editor', () => {
  beforeEach(async () => {
    await renderApp({ path: 'documents/edit' });
    await screen.findByText('Save document');
  });

  it('leaves without a question while nothing has changed', async () => {
    await pressHardwareBack();
    await waitUntilGone('Save document');
  });

  it('asks before discarding an edit, and leaves after Discard', async () => {
    await typeText('Number', 'MED-1');
    await pressHardwareBack();
    await pressButton('Discard');
    await waitUntilGone('Save document');
  });

  it('closes the question and keeps the edit on a second press', async () => {
    await typeText('Number', 'MED-1');
    await pressHardwareBack();
    await screen.findByText(DISCARD_TITLE);
    await pressHardwareBack();
    await waitUntilGone(DISCARD_TITLE);
    expect(screen.getByLabelText('Number')).toHaveDisplayValue('MED-1');
  });

  it('closes the date picker and stays in the editor', async () => {
    await pressButton(/^Expiry date: /);
    await screen.findByText('Done');
    await pressHardwareBack();
    await waitUntilGone('Done');
    expect(screen.getByText('Save document')).toBeOnTheScreen();
  });
});

describe('in a sheet', () => {
  beforeEach(openCallOutSheet);

  it('closes the sheet', async () => {
    await pressHardwareBack();
    await waitUntilGone('Confirm call-out');
  });

  it('asks before discarding an edit, without a second modal', async () => {
    await typeText('Report time', '1234');
    await pressHardwareBack();
    await screen.findByText(DISCARD_TITLE);
    expect(listOpenModals()).toHaveLength(1);
    await pressButton('Discard');
    await waitUntilGone('Confirm call-out');
  });

  it('closes the question and keeps the sheet on a second press', async () => {
    await typeText('Report time', '1234');
    await pressHardwareBack();
    await screen.findByText(DISCARD_TITLE);
    await pressHardwareBack();
    await waitUntilGone(DISCARD_TITLE);
    expect(screen.getByLabelText('Report time')).toHaveDisplayValue('12:34');
  });
});
