import { useRef, type RefObject } from 'react';
import type { TextInput, TextInputProps } from 'react-native';

type ReturnKey = Pick<TextInputProps, 'enterKeyHint' | 'submitBehavior' | 'onSubmitEditing'>;

/** A ref for one field, and the props that make another field's return key move to it. */
export function useNextField(): [RefObject<TextInput | null>, ReturnKey] {
  const ref = useRef<TextInput>(null);
  return [
    ref,
    { enterKeyHint: 'next', submitBehavior: 'submit', onSubmitEditing: () => ref.current?.focus() },
  ];
}
