import {List, QueryState} from '~components';

/** A report view's List: `header` stays while `query` loads or fails, and `empty` waits for its data. */
const ReportList = ({query, empty, ...props}) => (
  <List
    onRefresh={query.refetch}
    empty={
      <QueryState query={query} skeleton="rows">
        {empty}
      </QueryState>
    }
    {...props}
  />
);

export default ReportList;
