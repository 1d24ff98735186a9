import {formatUnit, formatValue} from '@sokuten/core';
import {useState} from 'react';
import {StyleSheet} from 'react-native';

import {Field} from './Field.js';
import {InputBox} from './InputBox.js';
import {KeypadSheet} from './KeypadSheet.js';
import {Text} from './Text.js';

/** A form field for a decimal string or null, typed on the app's keypad. `prefix` is a sign such as ±. */
export function DecimalField({
  label,
  error,
  prefix,
  unit,
  value,
  style,
  onChange,
}) {
  const [isEditing, setIsEditing] = useState(false);

  function finishEditing(typedValue) {
    setIsEditing(false);
    onChange(typedValue);
  }

  return (
    <Field label={label} error={error} style={style}>
      <InputBox
        label={label}
        aria-valuetext={formatValue(value)}
        isFocused={isEditing}
        hasError={Boolean(error)}
        onPress={() => setIsEditing(true)}>
        {Boolean(prefix) && (
          <Text size="large" color="textMuted">
            {prefix}
          </Text>
        )}
        <Text
          size="large"
          color={value === null ? 'textMuted' : 'text'}
          align="right"
          style={styles.value}>
          {formatValue(value) || '–'}
        </Text>
        {Boolean(unit) && <Text color="textMuted">{formatUnit(unit)}</Text>}
      </InputBox>
      {isEditing && (
        <KeypadSheet
          title={label}
          unit={unit}
          value={value}
          onDone={finishEditing}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({value: {flex: 1}});
