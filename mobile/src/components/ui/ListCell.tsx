import { useLayoutEffect, useRef, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

/**
 * FlashList's cell. A layout event can arrive after its row has moved or gone, and FlashList 2.0
 * throws if the list has shrunk by then, so a late event goes to the row that is there now.
 */
export function ListCell({ onLayout, ...view }: ViewProps): ReactElement {
  const latest = useRef(onLayout);
  useLayoutEffect(() => {
    latest.current = onLayout;
    return () => {
      latest.current = undefined;
    };
  }, [onLayout]);
  return <View {...view} onLayout={(event) => latest.current?.(event)} />;
}
