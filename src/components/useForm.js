import { createRef, useCallback, useState } from 'react';
import { shallowEqual } from 'react-redux';

const UNTOUCHED = { isEdited: false, isBlurred: false };
const EDITED = { isEdited: true, isBlurred: false };
const SUBMITTED = { isEdited: true, isBlurred: true };

function mapFieldNames(values, getValue) {
  return Object.fromEntries(Object.keys(values).map(name => [name, getValue(name)]));
}

/** Created once for each field, so that a memoized field skips the other fields' keystrokes. */
function createInputBinding(name, changeValues, setFieldStates) {
  const ref = createRef();
  const updateState = getState =>
    setFieldStates(states => ({ ...states, [name]: getState(states[name] ?? UNTOUCHED) }));

  return {
    ref,
    focus: () => ref.current.focus(),
    onBlur: () => updateState(state => ({ ...state, isBlurred: true })),
    onChangeText(text) {
      changeValues({ [name]: text });
      // A blur before the first edit does not count.
      updateState(state => (state.isEdited ? state : EDITED));
    },
  };
}

/**
 * Holds an editor's values and parses them with the zod `schema` on every render. The schema's
 * issue messages are error codes. `parsedValues` is null while any value is invalid.
 */
export function useForm({ schema, initialValues }) {
  const [savedValues, setSavedValues] = useState(initialValues);
  const [values, setValues] = useState(initialValues);
  const [fieldStates, setFieldStates] = useState({});
  const changeValues = useCallback(
    changes => setValues(currentValues => ({ ...currentValues, ...changes })),
    [],
  );
  const [bindings] = useState(() =>
    mapFieldNames(initialValues, name => createInputBinding(name, changeValues, setFieldStates)),
  );

  const { data: parsedValues = null, error } = schema.safeParse(values);
  const issues = error?.issues ?? [];

  /** Returns `{ errorCode, isEdited, isBlurred }`. */
  function getFieldState(name) {
    const errorCode = issues.find(issue => issue.path[0] === name)?.message;
    return { errorCode, ...(fieldStates[name] ?? UNTOUCHED) };
  }

  /** The TextInput props of a field. The return key moves to `nextName`, if given. */
  function getInputProps(name, nextName) {
    const { ref, onBlur, onChangeText } = bindings[name];
    const returnKeyProps = nextName && {
      returnKeyType: 'next',
      submitBehavior: 'submit',
      onSubmitEditing: bindings[nextName].focus,
    };
    return { ref, value: values[name], onBlur, onChangeText, ...returnKeyProps };
  }

  /** Calls `onValid` with the parsed values, or reveals the errors and focuses the first one. */
  function submitForm(onValid) {
    if (parsedValues === null) {
      setFieldStates(mapFieldNames(values, () => SUBMITTED));
      bindings[issues[0].path[0]].focus();
    } else {
      onValid(parsedValues);
    }
  }

  function resetForm(nextValues) {
    setSavedValues(nextValues);
    setValues(nextValues);
    setFieldStates({});
  }

  return {
    values,
    parsedValues,
    hasChanges: !shallowEqual(values, savedValues),
    changeValues,
    getFieldState,
    getInputProps,
    getFieldProps: (name, nextName) => ({
      ...getFieldState(name),
      ...getInputProps(name, nextName),
    }),
    submitForm,
    resetForm,
  };
}
