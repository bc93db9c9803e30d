import {View} from 'react-native';
import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {Card} from '../layout/Card';
import {Row} from '../layout/Row';

export function Skeleton({width = '100%', height = 12, radius = 6, style}) {
  return (
    <View
      style={[
        tw`bg-neutral-fill`,
        {width, height, borderRadius: radius},
        style,
      ]}
    />
  );
}

function LoadingRegion({style, children}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={commonStrings.loading}
      style={style}>
      {children}
    </View>
  );
}

export function ListSkeleton({rowCount = 6, style}) {
  return (
    <LoadingRegion style={style}>
      <Card isList>
        {Array.from({length: rowCount}, (_, index) => (
          <Row key={index} style={tw`h-16 px-4`}>
            <Skeleton width={40} height={40} radius={20} />
            <View style={tw`flex-1 gap-2`}>
              <Skeleton width={index % 2 ? '60%' : '80%'} />
              <Skeleton width="45%" height={10} />
            </View>
            <Skeleton width={52} />
          </Row>
        ))}
      </Card>
    </LoadingRegion>
  );
}

export function CardSkeleton({height = 120, style}) {
  return (
    <LoadingRegion style={style}>
      <Card style={[tw`overflow-hidden`, {height}]}>
        <Skeleton width="40%" />
        <Skeleton width="65%" height={24} />
      </Card>
    </LoadingRegion>
  );
}
