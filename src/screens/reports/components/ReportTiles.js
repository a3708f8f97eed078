import {Row, StatTile} from '~components';
import {formatMoney} from '~utils/numberFormat';
import {formatTotalHours} from '../reportText';

/** The third tile is pay for an admin, and assigned time for anyone else. */
const ReportTiles = ({totals, currency}) => (
  <Row wrap>
    <StatTile label="Worked" value={formatTotalHours(totals.workedSeconds)} />
    <StatTile
      label="Overtime"
      value={formatTotalHours(totals.overtimeSeconds)}
    />
    {totals.totalPay ? (
      <StatTile
        label="Gross pay"
        value={formatMoney(totals.totalPay, currency)}
      />
    ) : (
      <StatTile
        label="Assigned"
        value={formatTotalHours(totals.assignedSeconds)}
      />
    )}
  </Row>
);

export default ReportTiles;
