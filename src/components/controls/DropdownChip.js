import {useState} from 'react';
import {commonStrings} from '../../constants/strings/common';
import {tw} from '../../constants/theme';
import {icons} from '../icons';
import {OptionSheet} from '../sheets/OptionSheet';
import {Chip} from './Chip';

export function DropdownChip({label, options, value, onChange, style}) {
  const [isOpen, setIsOpen] = useState(false);
  const selectedLabel =
    options.find(option => option.value === value)?.label ?? label;

  return (
    <>
      <Chip
        label={selectedLabel}
        aria-label={commonStrings.withValue(label, selectedLabel)}
        trailingIcon={icons.down}
        onPress={() => setIsOpen(true)}
        style={[tw`-my-1`, style]}
      />
      <OptionSheet
        title={label}
        options={options}
        value={value}
        onChange={onChange}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}
