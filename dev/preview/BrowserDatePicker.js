import {Modal} from 'react-native';

export function BrowserDatePicker({
  value,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}) {
  return (
    <Modal transparent onRequestClose={onDismiss}>
      <form className="date-picker" action={data => onSelect(data.get('date'))}>
        <input
          type="date"
          name="date"
          aria-label="Selected date"
          required
          defaultValue={value}
          min={minimumDate}
          max={maximumDate}
        />
        <button type="button" onClick={onDismiss}>
          Cancel
        </button>
        <button type="submit">OK</button>
      </form>
    </Modal>
  );
}
