import {fonts, tw} from '../../constants/theme';

// The box around the input draws the focus state.
export const textInputStyle = {
  ...tw`text-heading min-w-0`,
  fontFamily: fonts.regular,
  fontSize: 15,
  outlineStyle: 'solid',
  outlineWidth: 0,
};

export function getBoxStyle({hasError, isFocused}) {
  return tw.style(
    'flex-row items-center rounded-input bg-card border border-field',
    isFocused && 'border-primary',
    hasError && 'border-danger',
  );
}
