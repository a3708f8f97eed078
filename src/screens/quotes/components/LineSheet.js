import Trash from 'lucide-react-native/icons/trash';
import {
  Button,
  DecimalField,
  FieldRow,
  FormSheet,
  MoneyField,
  Row,
  StatTile,
  TextField,
} from '~components';
import QuantityField from '~components/quotes/QuantityField';
import {MAX_TEXT_LENGTH} from '~domain/limits';
import {MAX_UNIT_PRICE} from '~domain/quotes';
import useQuoteLineForm from '~hooks/quotes/useQuoteLineForm';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import useFormat from '~hooks/useFormat';
import LineSuggestions from './LineSuggestions';

const LineSheet = ({quoteId, lineId, close}) => {
  const {formatMoney} = useFormat();
  const askConfirmation = useConfirm();
  const {form, lineTotal, quoteTotal, removeLine} = useQuoteLineForm({
    quoteId,
    lineId,
  });

  const [confirmRemoval] = useAction(async () => {
    const isConfirmed = await askConfirmation({
      title: 'Remove this item?',
      message: form.getValues('description'),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      await removeLine();
      close();
    }
  });

  return (
    <FormSheet title={lineId ? 'Edit item' : 'New item'} form={form}>
      <TextField
        name="description"
        label="Description"
        maxLength={MAX_TEXT_LENGTH}
        required="Say what this item is."
      />
      <LineSuggestions form={form} />
      <FieldRow>
        <QuantityField />
        <MoneyField
          name="unitPrice"
          label="Unit price"
          max={MAX_UNIT_PRICE}
          required="Enter a price, or 0."
        />
      </FieldRow>
      <DecimalField
        name="taxPercent"
        label="Tax"
        suffix="%"
        placeholder="0"
        decimalPlaces={3}
        max={100}
      />
      <Row wrap>
        <StatTile label="Item before tax" value={formatMoney(lineTotal)} />
        <StatTile label="Quote total" value={formatMoney(quoteTotal)} />
      </Row>
      {lineId && (
        <Button
          variant="danger"
          isCompact
          icon={Trash}
          label="Remove item"
          onPress={confirmRemoval}
        />
      )}
    </FormSheet>
  );
};

export default LineSheet;
