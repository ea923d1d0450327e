import type { TextInputProps } from 'react-native';

export const ADDRESS_INPUT_PROPS: TextInputProps = {
  inputMode: 'url',
  autoCapitalize: 'none',
  autoComplete: 'off',
  autoCorrect: false,
};
