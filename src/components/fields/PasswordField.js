import {useState} from 'react';
import {commonStrings} from '../../constants/strings/common';
import {IconButton} from '../controls/IconButton';
import {icons} from '../icons';
import {TextField} from './TextField';

export function PasswordField({isNew, ...fieldProps}) {
  const [isVisible, setIsVisible] = useState(false);

  return (
    <TextField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      trailing={
        <IconButton
          icon={isVisible ? icons.eyeOff : icons.eye}
          label={
            isVisible ? commonStrings.hidePassword : commonStrings.showPassword
          }
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
