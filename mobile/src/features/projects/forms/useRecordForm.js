import {zodResolver} from '@hookform/resolvers/zod';
import {useRef} from 'react';
import {useForm} from 'react-hook-form';

import {useDiscardGuard} from '../../../hooks/useDiscardGuard.js';
import {useErrorHandler} from '../../../hooks/useErrorHandler.js';

/** 'new' starts empty, 'copy' starts from the stored `record`, and 'edit' changes it. */
export function getFormMode(record, isCopy) {
  if (!record) {
    return 'new';
  }
  return isCopy ? 'copy' : 'edit';
}

/**
 * A form that asks before it discards changes. `submitForm(saveRecord)` passes
 * valid values to `saveRecord`, which stores them and leaves the screen.
 */
export function useRecordForm({schema, defaultValues}) {
  const form = useForm({resolver: zodResolver(schema), defaultValues});
  const {showError} = useErrorHandler();
  const allowLeaving = useDiscardGuard(form.formState.isDirty);
  const isSavedRef = useRef(false);

  function submitForm(saveRecord) {
    return form.handleSubmit(values => {
      // A double tap on Save makes one record.
      if (isSavedRef.current) {
        return;
      }
      try {
        allowLeaving();
        saveRecord(values);
        isSavedRef.current = true;
      } catch (error) {
        allowLeaving(false);
        showError(error);
      }
    })();
  }

  return {form, submitForm};
}
