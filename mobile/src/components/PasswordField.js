import {useState} from 'react';
import {useTranslation} from 'react-i18next';

import {FormTextField} from './FormTextField.js';
import {IconButton} from './IconButton.js';

/** The FormTextField named `password`, with a button that reveals it. */
export function PasswordField(fieldProps) {
  const {t} = useTranslation('account');
  const [isVisible, setIsVisible] = useState(false);

  return (
    <FormTextField
      name="password"
      label={t('password')}
      icon="lock-closed-outline"
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoComplete="current-password"
      autoCorrect={false}
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          color="textMuted"
          label={t(isVisible ? 'hidePassword' : 'showPassword')}
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...fieldProps}
    />
  );
}
