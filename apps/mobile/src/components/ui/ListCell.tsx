import { type ReactElement, useLayoutEffect, useRef } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's `CellRendererComponent`. FlashList throws on a layout event that arrives for an index which a
 * shorter list no longer has, so this cell sends each event to its current handler, and none once unmounted.
 */
export function ListCell({ onLayout, ...props }: ViewProps): ReactElement {
  const handlerRef = useRef(onLayout);
  useLayoutEffect(() => {
    handlerRef.current = onLayout;
    return () => {
      handlerRef.current = undefined;
    };
  }, [onLayout]);
  return <View {...props} onLayout={(event) => handlerRef.current?.(event)} />;
}
