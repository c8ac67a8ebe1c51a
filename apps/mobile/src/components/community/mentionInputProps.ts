import type { MentionInput } from '@downroute/client';
import type { TextInputProps } from 'react-native';

export function getMentionInputProps({ text, changeText, trackSelection }: MentionInput): TextInputProps {
  return {
    multiline: true,
    value: text,
    onChangeText: changeText,
    onSelectionChange: ({ nativeEvent }) => trackSelection(nativeEvent.selection.start),
  };
}
