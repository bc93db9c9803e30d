import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {View} from 'react-native';
import {
  Amount,
  AmountCard,
  Card,
  EmptyState,
  icons,
  ListRow,
  ListSkeleton,
  ProgressBar,
  SectionHeader,
  Text,
} from '../../components';
import {routes} from '../../constants/routes';
import {agreementListStrings} from '../../constants/strings/agreementList';
import {reportStrings as strings} from '../../constants/strings/reports';
import {tw} from '../../constants/theme';
import {getBandFilter} from '../../domain/agreementFilters';
import {formatAmount, sumAmounts} from '../../domain/money';
import {useQuery} from '../../hooks/useQuery';
import {useStores} from '../../hooks/useStores';
import {QueryPlaceholder, StaleNotice} from '../shared/QueryState';

function BandRow({band, totalPesewas}) {
  const navigation = useNavigation();
  const filter = getBandFilter(band);
  const name = agreementListStrings.filters[filter];

  return (
    <View>
      <ListRow
        title={name}
        subtitle={strings.agreementCount(band.agreementCount)}
        value={<Amount pesewas={band.arrearsPesewas} />}
        hasChevron
        onPress={() => navigation.navigate(routes.AgreementList, {filter})}
      />
      <ProgressBar
        value={band.arrearsPesewas}
        max={totalPesewas}
        accessibilityLabel={strings.bandShare(name)}
        style={tw`mx-4 mb-3.5`}
      />
    </View>
  );
}

function Bands({bands}) {
  const sumField = name => sumAmounts(bands, band => band[name]);
  const totalPesewas = sumField('arrearsPesewas');

  if (totalPesewas === 0) {
    return (
      <EmptyState
        icon={icons.success}
        tone="success"
        title={strings.noArrearsTitle}
        message={strings.noArrearsMessage}
      />
    );
  }
  return (
    <>
      <AmountCard
        label={strings.totalArrears}
        pesewas={totalPesewas}
        tags={[
          strings.agreementCount(sumField('agreementCount')),
          strings.atRisk(formatAmount(sumField('balancePesewas'))),
        ]}
      />
      <SectionHeader title={strings.ageing} />
      <Card isList>
        {bands.map(band => (
          <BandRow
            key={band.minDaysLate}
            band={band}
            totalPesewas={totalPesewas}
          />
        ))}
      </Card>
      <Text variant="caption">{strings.ageingHint}</Text>
    </>
  );
}

export const ArrearsReport = observer(function ArrearsReport() {
  const query = useQuery(useStores().office.getArrearsQuery());

  return (
    <>
      <StaleNotice query={query} />
      {query.data ? (
        <Bands bands={query.data.bands} />
      ) : (
        <QueryPlaceholder query={query} skeleton={<ListSkeleton />} />
      )}
    </>
  );
});
