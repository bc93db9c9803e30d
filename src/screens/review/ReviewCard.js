import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  Amount,
  Badge,
  Button,
  Card,
  Columns,
  DetailLine,
  Row,
  Text,
} from '../../components';
import {routes} from '../../constants/routes';
import {paymentStrings} from '../../constants/strings/payments';
import {reviewStrings as strings} from '../../constants/strings/review';
import {tw} from '../../constants/theme';
import {formatMoment} from '../../domain/relativeTimes';
import {explainReview} from '../../domain/reviews';
import {useStores} from '../../hooks/useStores';
import {OnlineButton} from '../shared/OnlineButton';

function Decision({review, today}) {
  const {outcome} = strings.resolutions[review.resolution];
  const moment = formatMoment(review.resolvedAt, today);

  return (
    <View style={tw`p-3 gap-0.5 rounded-button bg-page`}>
      <Text variant="label">
        {strings.resolvedBy(outcome, review.resolvedByName)}
      </Text>
      {Boolean(review.resolutionNote) && (
        <Text variant="secondary">{review.resolutionNote}</Text>
      )}
      <Text variant="caption">{moment}</Text>
    </View>
  );
}

export const ReviewCard = observer(function ReviewCard({
  review,
  today,
  onResolve,
}) {
  const navigation = useNavigation();
  const {agreements} = useStores();
  const {agreementId, amountPesewas, resolution} = review;
  const details = [
    review.productName,
    paymentStrings.methods[review.method],
    review.reference ? strings.reference(review.reference) : review.receiptNo,
  ];

  return (
    <Card>
      <Row isSpread>
        <Badge
          label={strings.kinds[review.kind]}
          tone={resolution ? 'neutral' : 'warning'}
          style={tw`shrink`}
        />
        <Text variant="caption">
          {formatMoment(review.recordedAt ?? review.createdAt, today)}
        </Text>
      </Row>
      <View style={tw`gap-0.5`}>
        <Row isSpread>
          <Text variant="rowTitle" style={tw`flex-1`}>
            {review.customerName ?? strings.unknownCustomer(review.agentName)}
          </Text>
          {amountPesewas > 0 && (
            <Amount
              size="stat"
              pesewas={amountPesewas}
              isVoided={resolution === 'void'}
            />
          )}
        </Row>
        <DetailLine parts={details} />
      </View>
      <Text style={tw`text-[14px] leading-5`}>{explainReview(review)}</Text>
      {resolution && <Decision review={review} today={today} />}
      <Columns>
        {agreements.getById(agreementId) && (
          <Button
            size="small"
            variant="secondary"
            label={strings.openAgreement}
            onPress={() => navigation.navigate(routes.Agreement, {agreementId})}
          />
        )}
        {!resolution && (
          <OnlineButton
            size="small"
            label={strings.resolve}
            onPress={() => onResolve(review)}
          />
        )}
      </Columns>
    </Card>
  );
});
