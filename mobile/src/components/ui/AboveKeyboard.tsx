import { useState, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';
import { useKeyboard } from '../../hooks/useKeyboard';

/**
 * A view from the top of the screen whose content ends where the keyboard begins. Unlike
 * `KeyboardAvoidingView`, it also makes room for a keyboard that was open before it appeared.
 */
export function AboveKeyboard({ style, ...view }: ViewProps): ReactElement {
  const [height, setHeight] = useState(0);
  const paddingBottom = useKeyboard(({ top }) => Math.max(height - (top ?? height), 0));
  return (
    <View
      {...view}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
      style={[style, { flex: 1, paddingBottom }]}
    />
  );
}
