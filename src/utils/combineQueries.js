import mapValues from 'lodash-es/mapValues';
import {getQueryData, withCurrentData} from './queryResult';

/** Joins RTK Query results into one query, whose `data` holds each one's current data under the same key. */
export const combineQueries = queriesByKey => {
  const queries = Object.values(queriesByKey);
  const data = mapValues(queriesByKey, query =>
    getQueryData(withCurrentData(query)),
  );
  const isComplete = !Object.values(data).includes(undefined);

  return {
    data: isComplete ? data : undefined,
    error: queries.find(query => query.error)?.error,
    refetch: () => Promise.all(queries.map(query => query.refetch())),
  };
};
