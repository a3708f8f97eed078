import {useState} from 'react';
import useDebouncedValue from './useDebouncedValue';

/** Returns `[search, fieldProps]`: the debounced text to query by, and the props of its SearchField. */
const useSearch = () => {
  const [text, setText] = useState('');
  return [useDebouncedValue(text.trim()), {value: text, onChange: setText}];
};

export default useSearch;
