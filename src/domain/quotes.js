import Big from 'big.js';

export const MAX_LINE_COUNT = 500;
export const MAX_QUANTITY = '999999999';
export const MAX_UNIT_PRICE = '999999999999';

export const QUOTE_STATUSES = {
  draft: {label: 'Draft', tone: 'neutral'},
  sent: {label: 'Sent', tone: 'info'},
  accepted: {label: 'Accepted', tone: 'success'},
  declined: {label: 'Declined', tone: 'danger'},
};

const roundMoney = amount => amount.round(2, Big.roundHalfUp);

export const calculateLineTotal = ({quantity, unitPrice}) =>
  roundMoney(Big(quantity).times(unitPrice)).toFixed(2);

/** Adds the rounded line totals and rounds their tax once, as the server does. */
export const calculateQuoteTotals = lines => {
  let subtotal = Big(0);
  let exactTax = Big(0);
  for (const line of lines) {
    const lineTotal = Big(calculateLineTotal(line));
    subtotal = subtotal.plus(lineTotal);
    exactTax = exactTax.plus(lineTotal.times(line.taxRate));
  }
  const taxTotal = roundMoney(exactTax);
  return {
    subtotal: subtotal.toFixed(2),
    taxTotal: taxTotal.toFixed(2),
    total: subtotal.plus(taxTotal).toFixed(2),
  };
};

/** Returns `lines` with `line` in place of the one with its id, or at the end. */
export const upsertLine = (lines, line) =>
  lines.some(({id}) => id === line.id)
    ? lines.map(other => (other.id === line.id ? line : other))
    : [...lines, line];

/** Returns an unpriced line. It has the requirement's id, which shows later that the quote covers it. */
export const convertRequirementToLine = (
  {id, description, quantity},
  taxRate,
) => ({
  id,
  description,
  quantity,
  unitPrice: '0',
  taxRate,
});

export const listUnquotedRequirements = (requirements, lines) =>
  requirements.filter(
    ({id, description}) =>
      !lines.some(line => line.id === id || line.description === description),
  );

export const countUnpricedLines = lines =>
  lines.filter(({unitPrice}) => Big(unitPrice).eq(0)).length;
