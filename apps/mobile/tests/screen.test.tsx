import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DeviceEventEmitter, KeyboardAvoidingView, Platform, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { pressButton, renderApp, typeText } from './renderApp';

const INSETS = { top: 59, right: 0, bottom: 34, left: 0 };
const WINDOW_HEIGHT = 844;
const KEYBOARD_HEIGHT = 336;

beforeEach(async () => {
  jest.mocked(useSafeAreaInsets).mockReturnValue(INSETS);
  await renderApp({ path: 'documents/edit' });
  await screen.findByText('Save document');
});

function getEditorFrame() {
  return screen
    .UNSAFE_getAllByType(KeyboardAvoidingView)
    .at(-1)!
    .findByType('View' as never);
}

async function showKeyboard(): Promise<void> {
  const layout = { x: 0, y: 0, width: 390, height: WINDOW_HEIGHT };
  await act(() =>
    Promise.resolve(fireEvent(getEditorFrame(), 'layout', { nativeEvent: { layout }, persist() {} })),
  );
  const eventName = Platform.OS === 'ios' ? 'keyboardWillShow' : 'keyboardDidShow';
  const endCoordinates = { screenY: WINDOW_HEIGHT - KEYBOARD_HEIGHT, height: KEYBOARD_HEIGHT };
  await act(() => Promise.resolve(DeviceEventEmitter.emit(eventName, { endCoordinates })));
}

it('starts below the status bar', () => {
  expect(getEditorFrame()).toHaveStyle({ paddingTop: INSETS.top });
});

it('puts the footer directly above the keyboard', async () => {
  await showKeyboard();
  // The footer's own padding supplies the bottom inset.
  const expectedStyle: ViewStyle = { paddingBottom: KEYBOARD_HEIGHT - INSETS.bottom };
  await waitFor(() => expect(getEditorFrame()).toHaveStyle(expectedStyle));
});

it("asks before the header's back button discards an edit", async () => {
  await typeText('Number', 'MED-1');
  await pressButton('Back');
  await pressButton('Keep editing');
  expect(screen.getByLabelText('Number')).toHaveDisplayValue('MED-1');
});
