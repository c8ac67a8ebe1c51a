import { confirmAction, DISCARD_CHANGES_DIALOG } from '@downroute/client';
import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';

/**
 * Asks before any navigation leaves an editor while `hasChanges` is true. Returns a function that goes
 * back without the question, for use after a save or a deletion.
 */
export function useDiscardConfirmation(hasChanges: boolean): () => void {
  const navigation = useNavigation();
  const isLeavingAllowed = useRef(false);

  usePreventRemove(hasChanges, ({ data }) => {
    if (isLeavingAllowed.current) {
      navigation.dispatch(data.action);
      return;
    }
    void confirmAction(DISCARD_CHANGES_DIALOG).then(
      (isConfirmed) => isConfirmed && navigation.dispatch(data.action),
    );
  });

  return () => {
    isLeavingAllowed.current = true;
    if (navigation.canGoBack()) navigation.goBack();
  };
}
