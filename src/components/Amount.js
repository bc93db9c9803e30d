import {Dimensions} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {tw} from '../constants/theme';
import {abbreviateAmount, formatAmount} from '../domain/money';
import {Text} from './Text';

const NARROWEST_WIDTH = 320;
const WIDTH_PER_CHARACTER = 24;

// fitLength is the number of characters that fit on the narrowest screen.
const sizes = {
  row: {fontSize: 15, currencySize: 12, fitLength: 11},
  stat: {fontSize: 18, currencySize: 12, fitLength: 8},
  title: {fontSize: 24, currencySize: 13, fitLength: 9},
  main: {fontSize: 36, currencySize: 18, fitLength: 9},
};

function getFittedFontSize({fontSize, fitLength}, characterCount) {
  const extraWidth = Dimensions.get('window').width - NARROWEST_WIDTH;
  const capacity = fitLength + extraWidth / WIDTH_PER_CHARACTER;
  return fontSize * Math.min(1, capacity / characterCount);
}

export function Amount({
  pesewas,
  size = 'row',
  color = 'heading',
  hasCurrency = size !== 'row',
  isVoided,
  isAbbreviated,
  style,
}) {
  const {fontSize, currencySize} = sizes[size];
  const digits = isAbbreviated
    ? abbreviateAmount(pesewas)
    : formatAmount(pesewas);
  const isRow = size === 'row';
  const weight = isRow ? 'semibold' : 'bold';

  // No lineHeight: it does not shrink with adjustsFontSizeToFit, which large font scales rely on.
  return (
    <Text
      variant="inherit"
      color={isVoided ? 'secondary' : color}
      weight={isVoided ? 'regular' : weight}
      isTabular={isRow}
      numberOfLines={1}
      adjustsFontSizeToFit
      style={[
        {
          fontSize: getFittedFontSize(sizes[size], digits.length),
          minHeight: Math.round(fontSize * 1.25),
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
