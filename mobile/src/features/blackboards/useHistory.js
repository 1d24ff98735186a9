import {useState} from 'react';

/** A state value whose changes can be undone one by one. */
export function useHistory(initialValue) {
  const [values, setValues] = useState([initialValue]);

  return {
    value: values.at(-1),
    canUndo: values.length > 1,
    pushValue: value => setValues([...values, value]),
    undoChange: () => setValues(values.slice(0, -1)),
    resetHistory: value => setValues([value]),
  };
}
