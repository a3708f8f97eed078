import {useCallback, useMemo, useState} from 'react';
import {FormProvider} from 'react-hook-form';
import FocusOrderContext from './FocusOrderContext';

/** Connects the fields inside it to `form`, the result of useSaveForm or useForm. */
const Form = ({form, children}) => {
  const [inputNames, setInputNames] = useState([]);

  const registerInput = useCallback(name => {
    setInputNames(names => [...names, name]);
    return () => setInputNames(names => names.filter(item => item !== name));
  }, []);
  const focusOrder = useMemo(
    () => ({inputNames, registerInput}),
    [inputNames, registerInput],
  );

  return (
    <FormProvider {...form}>
      <FocusOrderContext value={focusOrder}>{children}</FocusOrderContext>
    </FormProvider>
  );
};

export default Form;
