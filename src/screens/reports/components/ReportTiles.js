import {Row, StatTile} from '~components';
import {formatMoney} from '~utils/numberFormat';
import {formatHours} from '../reportText';

/** The third tile is pay for an admin, and assigned time for anyone else. */
const ReportTiles = ({totals, currency}) => (
  <Row wrap>
    <StatTile label="Worked" value={formatHours(totals.workedSeconds)} />
    <StatTile label="Overtime" value={formatHours(totals.overtimeSeconds)} />
    {totals.totalPay ? (
      <StatTile
        label="Gross pay"
        value={formatMoney(totals.totalPay, currency, {decimalPlaces: 0})}
      />
    ) : (
      <StatTile label="Assigned" value={formatHours(totals.assignedSeconds)} />
    )}
  </Row>
);

export default ReportTiles;
