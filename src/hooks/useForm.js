// A form over the same readers from core/ that the server runs.
import { useState } from 'react';
import { describeError } from '../services/describeError.js';
import { useAction } from './useAction.js';

/** `readers[name](typed, allTyped)` gives a field's clean value or throws a Problem. */
export function useForm(initialValues, readers = {}) {
  const [values, setValues] = useState(initialValues);
  const [errors, setErrors] = useState({});
  const [inputs] = useState(() => new Map());
  const [run, busy] = useAction((work) => work());

  const setError = (name, error) =>
    setErrors((all) => ({ ...all, [name]: error && describeError(error) }));

  function set(name, value) {
    setValues((all) => ({ ...all, [name]: value }));
    setError(name, undefined);
  }

  function readAll() {
    const clean = { ...values };
    let isValid = true;
    for (const [name, read] of Object.entries(readers)) {
      try {
        clean[name] = read(values[name], values);
      } catch (error) {
        setError(name, error);
        // Focus scrolls to the first fault, which may lie below the fold.
        if (isValid) inputs.get(name)?.focus();
        isValid = false;
      }
    }
    return isValid ? clean : null;
  }

  return {
    values,
    errors,
    busy,
    set,
    setError,
    isDirty: Object.keys(values).some(
      (name) => JSON.stringify(values[name]) !== JSON.stringify(initialValues[name]),
    ),
    /** The props of a Field. */
    field: (name) => ({
      ref: (input) => void inputs.set(name, input),
      value: values[name],
      error: errors[name],
      onChangeText: (text) => set(name, text),
    }),
    /** A press handler that calls `onValid` with the clean values. */
    submit: (onValid) => () => {
      const clean = readAll();
      return clean && run(() => onValid(clean));
    },
  };
}
