const FINAL_ERROR_CODES = ['forbidden', 'not_found'];

/**
 * Returns the data to show for an RTK Query result, or undefined. Cached data
 * outlasts a failed refetch, unless the record is gone or the data was loaded
 * for an earlier argument.
 */
export const getQueryData = query => {
  if (!query.error) {
    return query.data;
  }
  if (FINAL_ERROR_CODES.includes(query.error.code)) {
    return undefined;
  }
  return 'currentData' in query ? query.currentData : query.data;
};

/** Returns `query` without the data of an earlier argument, for figures that must match their heading. */
export const withCurrentData = query => ({...query, data: query.currentData});
