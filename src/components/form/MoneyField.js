import useCompany from '~hooks/useCompany';
import {getCurrencySymbol} from '~utils/numberFormat';
import DecimalField from './DecimalField';

const MoneyField = props => (
  <DecimalField
    prefix={getCurrencySymbol(useCompany().currency).trim()}
    placeholder="0.00"
    {...props}
  />
);

export default MoneyField;
