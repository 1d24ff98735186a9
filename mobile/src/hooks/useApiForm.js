import {zodResolver} from '@hookform/resolvers/zod';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';

import {useErrorHandler} from './useErrorHandler.js';
import {useTask} from './useTask.js';

/**
 * A form that is checked by the server's own `schema`, whose messages are error
 * codes, and then sent by `sendValues(values)`. `task` holds the request's state.
 */
export function useApiForm({schema, defaultValues, sendValues}) {
  const {getErrorText} = useErrorHandler();
  const task = useTask({hasInlineError: true});
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {errors} = form.formState;

  function submitValidValues(values) {
    // The keyboard would cover the result.
    Keyboard.dismiss();
    return task.run(() => sendValues(values));
  }

  return {
    ...form,
    task,
    getFieldError: name =>
      errors[name] && getErrorText({code: errors[name].message}),
    submitForm: form.handleSubmit(submitValidValues, task.clearError),
  };
}
