import {DetailRow} from '../../components';

/** entries are [label, value] pairs. A pair without a value is left out. */
export function DetailList({entries}) {
  return entries
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <DetailRow key={label} label={label} value={value} />
    ));
}
