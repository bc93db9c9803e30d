import {commonStrings} from '../constants/strings/common';
import {tw} from '../constants/theme';
import {abbreviateAmount, formatAmount} from '../domain/money';
import {Text} from './Text';

// Digits longer than fitLength shrink in proportion, so that they fit a 320 dp screen.
const sizes = {
  row: {fontSize: 15, currencySize: 12, fitLength: 11},
  stat: {fontSize: 18, currencySize: 12, fitLength: 8},
  title: {fontSize: 24, currencySize: 13, fitLength: 9},
  main: {fontSize: 36, currencySize: 18, fitLength: 9},
};

export function Amount({
  pesewas,
  size = 'row',
  color = 'heading',
  hasCurrency = size !== 'row',
  isVoided,
  isAbbreviated,
  style,
}) {
  const {fontSize, currencySize, fitLength} = sizes[size];
  const digits = isAbbreviated
    ? abbreviateAmount(pesewas)
    : formatAmount(pesewas);
  const isRow = size === 'row';
  const weight = isRow ? 'semibold' : 'bold';

  return (
    <Text
      color={isVoided ? 'secondary' : color}
      weight={isVoided ? 'regular' : weight}
      isTabular={isRow}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[
        {
          fontSize: fontSize * Math.min(1, fitLength / digits.length),
          lineHeight: Math.round(fontSize * 1.3),
          letterSpacing: isRow ? 0 : fontSize * -0.015,
        },
        isVoided && tw`line-through`,
        style,
      ]}>
      {hasCurrency && (
        <Text
          variant="inherit"
          weight="semibold"
          color={color === 'heading' ? 'secondary' : color}
          style={{fontSize: currencySize, letterSpacing: 0}}>
          {commonStrings.currency}
        </Text>
      )}
      {hasCurrency && ' '}
      {digits}
    </Text>
  );
}
