import {useState} from 'react';
import uuid from 'react-native-uuid';
import {
  calculateLineTotal,
  calculateQuoteTotals,
  upsertLine,
} from '~domain/quotes';
import useCompany from '~hooks/useCompany';
import useSaveForm from '~hooks/useSaveForm';
import {useGetQuoteQuery, useUpdateQuoteMutation} from '~services/quoteService';
import {
  convertPercentToRate,
  convertRateToPercent,
  parseDecimal,
} from '~utils/decimal';

// A number that is still being typed counts as 0 in the live totals.
const readNumber = text => parseDecimal(text) ?? '0';

/** The form of a draft's line, or of a new one without `lineId`, with the totals that it would give. */
const useQuoteLineForm = ({quoteId, lineId}) => {
  const {defaultTaxRate} = useCompany();
  const {data: quote} = useGetQuoteQuery(quoteId);
  const [updateQuote] = useUpdateQuoteMutation();
  const [id] = useState(() => lineId ?? uuid.v4());

  const toLine = ({description, quantity, unitPrice, taxPercent}) => ({
    id,
    description,
    quantity: readNumber(quantity),
    unitPrice: readNumber(unitPrice),
    taxRate: convertPercentToRate(readNumber(taxPercent)),
  });

  const saveLines = (lines, version = quote.version) =>
    updateQuote({id: quoteId, version, lines}).unwrap();

  const form = useSaveForm({
    record: quote,
    toFormValues: ({lines}) => {
      const line = lines.find(other => other.id === id);
      return {
        description: line?.description ?? '',
        quantity: line?.quantity ?? '1',
        unitPrice: line?.unitPrice ?? '',
        taxPercent: convertRateToPercent(line?.taxRate ?? defaultTaxRate),
      };
    },
    onSave: (values, {version}) =>
      saveLines(upsertLine(quote.lines, toLine(values)), version),
  });

  const typedLine = toLine(form.watch());
  return {
    form,
    lineTotal: calculateLineTotal(typedLine),
    quoteTotal: calculateQuoteTotals(upsertLine(quote.lines, typedLine)).total,
    removeLine: () => saveLines(quote.lines.filter(line => line.id !== id)),
  };
};

export default useQuoteLineForm;
