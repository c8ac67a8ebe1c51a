import { colors } from '@downroute/theme';
import type { ReactElement } from 'react';

import { IconButton } from './Button';
import { Icon } from './Icon';
import { InputBox, type InputBoxProps, inputStyles } from './TextField';

interface SearchFieldProps extends InputBoxProps {
  /** Read by screen readers. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, ...props }: SearchFieldProps): ReactElement {
  return (
    <InputBox
      role="searchbox"
      aria-label={label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      leading={<Icon name="search" size={18} />}
      trailing={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            color={colors.textSecondary}
            onPress={() => props.onChangeText('')}
            style={inputStyles.trailingButton}
          />
        )
      }
      {...props}
    />
  );
}
