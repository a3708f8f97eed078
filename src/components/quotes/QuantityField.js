import {DecimalField} from '~components';
import {MAX_QUANTITY} from '~domain/quotes';

const QuantityField = props => (
  <DecimalField
    name="quantity"
    label="Quantity"
    decimalPlaces={3}
    max={MAX_QUANTITY}
    isPositive
    required="Enter a quantity."
    {...props}
  />
);

export default QuantityField;
