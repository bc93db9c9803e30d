import {Text as NativeText} from 'react-native';
import {colors, fonts} from '../constants/theme';

export const MAX_FONT_SCALE = 1.6;

const variants = {
  title: {
    fontSize: 24,
    lineHeight: 30,
    letterSpacing: -0.4,
    weight: 'bold',
    color: 'heading',
  },
  figure: {fontSize: 18, lineHeight: 24, weight: 'bold', color: 'heading'},
  section: {fontSize: 16, lineHeight: 22, weight: 'semibold', color: 'heading'},
  rowTitle: {
    fontSize: 15,
    lineHeight: 20,
    weight: 'semibold',
    color: 'heading',
  },
  body: {fontSize: 15, lineHeight: 22, weight: 'regular', color: 'body'},
  label: {fontSize: 13, lineHeight: 18, weight: 'semibold', color: 'body'},
  secondary: {
    fontSize: 13,
    lineHeight: 18,
    weight: 'regular',
    color: 'secondary',
  },
  caption: {
    fontSize: 12,
    lineHeight: 16,
    weight: 'regular',
    color: 'secondary',
  },
  inherit: {},
};

const CURRENCY_SPACE = /(GHS) (?=\d)/g;

// formatMoney keeps an ordinary space, because a no-break space is outside the SMS alphabet.
function preventAmountWrap(children) {
  return typeof children === 'string'
    ? children.replace(CURRENCY_SPACE, '$1\u00A0')
    : children;
}

export function Text({
  variant = 'body',
  color,
  weight,
  align,
  isTabular,
  style,
  children,
  ...textProps
}) {
  const {
    color: defaultColor,
    weight: defaultWeight,
    ...metrics
  } = variants[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[
        metrics,
        {
          color: colors[color ?? defaultColor],
          fontFamily: fonts[weight ?? defaultWeight],
          textAlign: align,
        },
        isTabular && {fontVariant: ['tabular-nums']},
        style,
      ]}
      {...textProps}>
      {preventAmountWrap(children)}
    </NativeText>
  );
}
