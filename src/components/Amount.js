import {Dimensions} from 'react-native';
import {commonStrings} from '../constants/strings/common';
import {tw} from '../constants/theme';
import {abbreviateAmount, formatAmount} from '../domain/money';
import {MAX_FONT_SCALE, Text} from './Text';

const NARROWEST_WIDTH = 320;
const WIDTH_PER_CHARACTER = 24;
const CURRENCY_LENGTH = commonStrings.currency.length;

// fitLength is the number of characters that fit on the narrowest screen.
const sizes = {
  row: {fontSize: 15, currencySize: 12, fitLength: 11},
  stat: {fontSize: 18, currencySize: 12, fitLength: 8},
  title: {fontSize: 24, currencySize: 13, fitLength: 9},
  main: {fontSize: 36, currencySize: 18, fitLength: 9},
};

/** Shrinks a long amount, and limits the system's font scale to the width that remains. */
function fitAmount({fontSize, fitLength}, characterCount) {
  const extraWidth = Dimensions.get('window').width - NARROWEST_WIDTH;
  const capacity = fitLength + extraWidth / WIDTH_PER_CHARACTER;
  const headroom =
    (capacity + CURRENCY_LENGTH) / (characterCount + CURRENCY_LENGTH);
  return {
    fontSize: Math.floor(fontSize * Math.min(1, capacity / characterCount)),
    maxFontScale: Math.min(MAX_FONT_SCALE, Math.max(1, headroom)),
  };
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
  const digits = isAbbreviated
    ? abbreviateAmount(pesewas)
    : formatAmount(pesewas);
  const {currencySize} = sizes[size];
  const {fontSize, maxFontScale} = fitAmount(sizes[size], digits.length);
  const isRow = size === 'row';
  const weight = isRow ? 'semibold' : 'bold';

  // No lineHeight: it does not shrink with adjustsFontSizeToFit.
  return (
    <Text
      variant="inherit"
      color={isVoided ? 'secondary' : color}
      weight={isVoided ? 'regular' : weight}
      isTabular={isRow}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={maxFontScale}
      style={[
        {
          fontSize,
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
          maxFontSizeMultiplier={maxFontScale}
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
