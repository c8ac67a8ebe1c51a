import { act, screen } from '@testing-library/react-native';
import { PanGestureHandler, State } from 'react-native-gesture-handler';

import { pressButton, renderApp, typeText } from './renderApp';

interface CardGestureProps {
  enabled: boolean;
  onHandlerStateChange: (event: object) => void;
}

async function swipeBack(): Promise<void> {
  const cardGestures = screen
    .UNSAFE_getAllByType(PanGestureHandler)
    .map(({ props }) => props as CardGestureProps);
  const { onHandlerStateChange } = cardGestures.filter(({ enabled }) => enabled).at(-1)!;
  for (const state of [State.ACTIVE, State.END]) {
    const nativeEvent = { state, translationX: 1000, velocityX: 0 };
    await act(() => Promise.resolve(onHandlerStateChange({ nativeEvent })));
  }
}

it('asks before a swipe discards an edit, and keeps the edit after Keep editing', async () => {
  await renderApp({ path: 'documents/edit' });
  await typeText('Number', 'MED-1');
  await swipeBack();
  await pressButton('Keep editing');
  expect(await screen.findByLabelText('Number')).toHaveDisplayValue('MED-1');
});
