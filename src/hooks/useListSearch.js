import {useState} from 'react';
import {SearchField} from '~components';

const MAX_ROWS_WITHOUT_SEARCH = 8;

/** Returns `[search, searchField]`. A list of few rows gets no field, and an empty `search`. */
const useListSearch = (rowCount, label) => {
  const [text, setText] = useState('');
  return rowCount > MAX_ROWS_WITHOUT_SEARCH
    ? [
        text.trim(),
        <SearchField label={label} value={text} onChange={setText} />,
      ]
    : ['', null];
};

export default useListSearch;
