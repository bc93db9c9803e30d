import {useWatch} from 'react-hook-form';
import {ChoiceField, showToast, TextField} from '../../components';
import {reviewStrings as strings} from '../../constants/strings/review';
import {formatMoney} from '../../domain/money';
import {explainResolution, listResolutions} from '../../domain/reviews';
import {resolutionSchema} from '../../domain/schemas/office';
import {useAppForm} from '../../hooks/useAppForm';
import {useStores} from '../../hooks/useStores';
import {FormSheet} from '../shared/FormSheet';

function listResolutionOptions(review) {
  return listResolutions(review).map(value => ({
    value,
    label:
      review.kind === 'void_requested' && value === 'accept'
        ? strings.declineVoid
        : strings.resolutions[value].label,
  }));
}

export function ResolveSheet({review, onClose}) {
  const {office} = useStores();
  const form = useAppForm({
    schema: resolutionSchema,
    defaultValues: {resolution: '', note: ''},
    onSubmit: async values => {
      await office.resolveReview(review.id, values);
      onClose();
      showToast(strings.resolved);
    },
  });
  const resolution = useWatch({control: form.control, name: 'resolution'});
  const {amountPesewas, customerName, agentName} = review;

  return (
    <FormSheet
      form={form}
      isOpen
      title={strings.kinds[review.kind]}
      message={
        amountPesewas > 0 &&
        strings.subject(formatMoney(amountPesewas), customerName ?? agentName)
      }
      confirmLabel={strings.confirm}
      isDestructive={resolution === 'void'}
      onClose={onClose}>
      <ChoiceField
        form={form}
        name="resolution"
        label={strings.decision}
        hint={resolution && explainResolution(review, resolution)}
        options={listResolutionOptions(review)}
      />
      <TextField
        form={form}
        name="note"
        label={strings.note}
        hint={strings.noteHint}
        isMultiline
      />
    </FormSheet>
  );
}
