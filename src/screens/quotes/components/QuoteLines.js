import {useState} from 'react';
import {
  AddRow,
  Banner,
  Group,
  ListRow,
  ReorderableList,
  SectionHeader,
} from '~components';
import {
  calculateLineTotal,
  convertRequirementToLine,
  countUnpricedLines,
  listUnquotedRequirements,
  MAX_LINE_COUNT,
} from '~domain/quotes';
import useRequirements from '~hooks/contacts/useRequirements';
import useAction from '~hooks/useAction';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useOverlay from '~hooks/useOverlay';
import {useUpdateQuoteMutation} from '~services/quoteService';
import {formatCount, formatNumber, formatPercent} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';
import LineSheet from './LineSheet';

const LineRow = ({line, onPress}) => {
  const {formatMoney} = useFormat();
  const price = `${formatNumber(line.quantity)} × ${formatMoney(
    line.unitPrice,
  )}`;
  const tax =
    Number(line.taxRate) > 0 ? `${formatPercent(line.taxRate)} tax` : 'no tax';

  return (
    <ListRow
      title={line.description}
      titleLines={onPress ? 3 : 0}
      subtitle={joinDetails(price, tax)}
      subtitleLines={2}
      value={formatMoney(calculateLineTotal(line))}
      onPress={onPress}
    />
  );
};

const DraftLines = ({quote}) => {
  const openOverlay = useOverlay();
  const {defaultTaxRate} = useCompany();
  const [updateQuote] = useUpdateQuoteMutation();
  // Shown while they are being saved, so that a dragged row does not jump back.
  const [unsavedLines, setUnsavedLines] = useState(null);
  const lines = unsavedLines ?? quote.lines;
  const requirements = listUnquotedRequirements(
    useRequirements(quote.contactId).items,
    lines,
  );
  const unpricedCount = countUnpricedLines(lines);

  const [saveLines] = useAction(async newLines => {
    setUnsavedLines(newLines);
    try {
      await updateQuote({
        id: quote.id,
        version: quote.version,
        lines: newLines,
      }).unwrap();
    } finally {
      setUnsavedLines(null);
    }
  });

  const addRequirements = () =>
    saveLines([
      ...lines,
      ...requirements.map(item =>
        convertRequirementToLine(item, defaultTaxRate),
      ),
    ]);
  const openSheet = lineId =>
    openOverlay(LineSheet, {quoteId: quote.id, lineId});

  return (
    <>
      <SectionHeader
        title="Items"
        action={
          requirements.length > 0 && {
            label: 'Add from requirements',
            onPress: addRequirements,
          }
        }
      />
      {unpricedCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(
            unpricedCount,
            'item has',
            'items have',
          )} no price. Tap an item to price it.`}
        />
      )}
      <ReorderableList
        items={lines}
        getLabel={line => line.description}
        onReorder={saveLines}
        renderItem={line => (
          <LineRow line={line} onPress={() => openSheet(line.id)} />
        )}
        footer={
          lines.length < MAX_LINE_COUNT && (
            <AddRow label="Add item" onPress={() => openSheet()} />
          )
        }
      />
    </>
  );
};

const QuoteLines = ({quote}) =>
  quote.status === 'draft' ? (
    <DraftLines quote={quote} />
  ) : (
    <>
      <SectionHeader title="Items" />
      <Group>
        {quote.lines.map(line => (
          <LineRow key={line.id} line={line} />
        ))}
      </Group>
    </>
  );

export default QuoteLines;
