import {useNavigation} from '@react-navigation/native';
import {useEffect, useRef} from 'react';
import {useWatch} from 'react-hook-form';
import {showToast} from '../../components';
import {routes} from '../../constants/routes';
import {saleStrings} from '../../constants/strings/agreements';
import {isExistingAgreement} from '../../domain/agreements';
import {formatAmount, formatPercent} from '../../domain/money';
import {getDueDate} from '../../domain/schedule';
import {saleSchema} from '../../domain/schemas/sale';
import {useAppForm} from '../../hooks/useAppForm';
import {useOutboxCorrection} from '../../hooks/useOutboxCorrection';
import {useRecordId} from '../../hooks/useRecordId';
import {useStores} from '../../hooks/useStores';

const DEFAULT_TERMS = {
  markupBasisPoints: 0,
  instalmentCount: 6,
  frequency: 'monthly',
  depositMethod: 'cash',
};

function suggestFirstDueDate(frequency, saleDate) {
  return getDueDate({frequency, firstDueDate: saleDate}, 1);
}

function getDefaultValues(draft, today) {
  const formatOptionalAmount = pesewas =>
    pesewas ? formatAmount(pesewas) : '';
  return {
    customerId: draft.customerId ?? '',
    productId: draft.productId ?? '',
    cashPricePesewas: formatOptionalAmount(draft.cashPricePesewas),
    depositPesewas: formatOptionalAmount(draft.depositPesewas),
    depositMethod: draft.depositMethod,
    markupBasisPoints: formatPercent(draft.markupBasisPoints),
    instalmentCount: String(draft.instalmentCount),
    frequency: draft.frequency,
    firstDueDate:
      draft.firstDueDate ?? suggestFirstDueDate(draft.frequency, today),
    serialNumber: draft.serialNumber ?? '',
    guarantorName: draft.guarantorName ?? '',
    guarantorPhone: draft.guarantorPhone ?? '',
    isExisting: isExistingAgreement(draft),
    saleDate: draft.saleDate ?? today,
    openingPaidPesewas: formatOptionalAmount(draft.openingPaidPesewas),
  };
}

// The first due date stays one period after the sale until the user picks another.
function useSuggestedFirstDueDate({control, getValues, setValue}, today) {
  const [frequency, isExisting, saleDate] = useWatch({
    control,
    name: ['frequency', 'isExisting', 'saleDate'],
  });
  const suggestedDate = suggestFirstDueDate(
    frequency,
    isExisting ? saleDate : today,
  );
  const previousSuggestion = useRef(suggestedDate);

  useEffect(() => {
    if (getValues('firstDueDate') === previousSuggestion.current) {
      setValue('firstDueDate', suggestedDate);
    }
    previousSuggestion.current = suggestedDate;
  }, [suggestedDate, getValues, setValue]);
}

/** params is a new object whenever the customer form returns, even with the same customerId. */
export function useSaleForm(params) {
  const navigation = useNavigation();
  const {agreements, products, clock} = useStores();
  const correction = useOutboxCorrection();
  const id = useRecordId();

  function saveSale({isExisting, ...fields}) {
    if (correction.item) {
      const productName = products.getById(fields.productId)?.name;
      return correction.resend({...fields, productName});
    }
    return agreements.create({id, ...fields});
  }

  function openSale({customerId, depositReceiptNo}) {
    if (depositReceiptNo) {
      navigation.replace(routes.Receipt, {
        customerId,
        agreementId: id,
        isNew: true,
      });
    } else {
      showToast(saleStrings.saved);
      navigation.replace(routes.Agreement, {agreementId: id});
    }
  }

  const form = useAppForm({
    schema: saleSchema,
    mode: 'onTouched',
    defaultValues: getDefaultValues(
      {...DEFAULT_TERMS, ...params, ...correction.item?.payload},
      clock.today,
    ),
    onSubmit: saveSale,
    onSaved: correction.item ? navigation.goBack : openSale,
  });
  const {setValue} = form;

  useSuggestedFirstDueDate(form, clock.today);
  useEffect(() => {
    if (params?.customerId) {
      setValue('customerId', params.customerId, {shouldValidate: true});
    }
  }, [params, setValue]);

  return {form, id: correction.item?.recordId ?? id};
}
