import {ChipGroup, Row, Text} from '../../components';
import {tw} from '../../constants/theme';

/** A list's filter chips, beside the heading of its amount column. */
export function FilterBar({columnHeading, ...chipGroupProps}) {
  return (
    <Row gap={1}>
      <ChipGroup {...chipGroupProps} style={tw`shrink-0`} />
      <Text
        variant="caption"
        align="right"
        allowFontScaling={false}
        style={tw`flex-1`}>
        {columnHeading}
      </Text>
    </Row>
  );
}
