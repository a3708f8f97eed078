import {createContext} from 'react';

/** {inputNames, registerInput}: the form's text inputs in the order in which they mounted. */
const FocusOrderContext = createContext({
  inputNames: [],
  registerInput: () => undefined,
});

export default FocusOrderContext;
