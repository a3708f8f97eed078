import {List, NoResults, QueryState} from '~components';

/** A report view's List: `header` stays while `query` loads or fails, and `empty` waits for its data. */
const ReportList = ({query, search, empty, ...props}) => (
  <List
    onRefresh={query.refetch}
    empty={
      <QueryState query={query} skeleton="rows">
        {search ? <NoResults search={search} /> : empty}
      </QueryState>
    }
    {...props}
  />
);

export default ReportList;
