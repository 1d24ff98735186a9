import {useTranslation} from 'react-i18next';

import {IconButton} from './IconButton.js';
import {TextField} from './TextField.js';

export function SearchField({label, value, onChangeText}) {
  const {t} = useTranslation();
  return (
    <TextField
      isLabelHidden
      label={label}
      icon="search"
      value={value}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        value !== '' && (
          <IconButton
            icon="close-circle"
            color="textMuted"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        )
      }
      onChangeText={onChangeText}
    />
  );
}
