import {isValidElement} from 'react';
import {Text} from '../Text';

/** Wraps a string or a number in Text, and passes an element through. */
export function TextOrNode({content, ...textProps}) {
  if (isValidElement(content)) {
    return content;
  }
  if (!content && content !== 0) {
    return null;
  }
  return <Text {...textProps}>{content}</Text>;
}
