import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {
  AmountField,
  Button,
  Columns,
  icons,
  SwitchField,
  TextField,
} from '../../components';
import {saleStrings as strings} from '../../constants/strings/agreements';
import {DateField} from '../shared/DateField';

export function ExistingAgreementFields({form, today}) {
  const isExisting = useWatch({control: form.control, name: 'isExisting'});

  return (
    <>
      <SwitchField
        form={form}
        name="isExisting"
        label={strings.isExisting}
        hint={strings.isExistingHint}
      />
      {isExisting && (
        <Columns>
          <DateField
            form={form}
            name="saleDate"
            label={strings.saleDate}
            maximumDate={today}
          />
          <AmountField
            form={form}
            name="openingPaidPesewas"
            label={strings.openingPaid}
            hint={strings.openingPaidHint}
          />
        </Columns>
      )}
    </>
  );
}

export function SerialAndGuarantorFields({form}) {
  const [isExpanded, setIsExpanded] = useState(() =>
    form
      .getValues(['serialNumber', 'guarantorName', 'guarantorPhone'])
      .some(Boolean),
  );

  if (!isExpanded) {
    return (
      <Button
        label={strings.addExtras}
        icon={icons.add}
        variant="link"
        size="small"
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <>
      <TextField
        form={form}
        name="serialNumber"
        label={strings.serialNumber}
        nextField="guarantorName"
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="guarantorName"
        label={strings.guarantorName}
        nextField="guarantorPhone"
        autoCapitalize="words"
        autoCorrect={false}
      />
      <TextField
        form={form}
        name="guarantorPhone"
        label={strings.guarantorPhone}
        inputMode="tel"
      />
    </>
  );
}
