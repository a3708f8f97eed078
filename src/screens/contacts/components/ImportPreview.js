import {useMemo, useState} from 'react';
import {
  Badge,
  Banner,
  EmptyState,
  FilterChips,
  List,
  ListRow,
  Text,
} from '~components';
import {formatCount} from '~utils/numberFormat';
import {formatList, joinDetails} from '~utils/textFormat';

const OUTCOMES = {
  added: {label: 'New', tone: 'success'},
  duplicate: {label: 'Duplicate', tone: 'neutral'},
  refused: {label: 'Refused', tone: 'danger'},
};

const REFUSAL_MESSAGES = {
  name_missing: 'It has no name or company.',
  email_invalid: 'The email isn’t an address like name@example.com.',
  phone_rounded:
    'The spreadsheet rounded the phone number. Format that column as text and type it again.',
  too_long:
    'A name, company, phone or email has over 200 characters, or the address over 20,000.',
  extra_cells:
    'It has more cells than the header. Put quotation marks around text with a comma.',
};

const listFilters = ({addedCount, duplicateCount, refusedCount}) => [
  {value: undefined, label: 'All'},
  {value: 'added', label: 'New', count: addedCount},
  {value: 'duplicate', label: 'Duplicates', count: duplicateCount},
  {value: 'refused', label: 'Refused', count: refusedCount},
];

const renderRow = (row, hasRowNumber) => (
  <ListRow
    title={row.name || 'No name'}
    subtitle={joinDetails(
      hasRowNumber && `Row ${row.rowNumber}`,
      row.companyName,
      row.phone,
      row.email,
      row.address,
    )}
    subtitleLines={3}
    trailing={<Badge {...OUTCOMES[row.outcome]} />}>
    {row.refusal && (
      <Text variant="caption" color="danger">
        {REFUSAL_MESSAGES[row.refusal]}
      </Text>
    )}
  </ListRow>
);

const ImportPreview = ({report, hasRowNumbers}) => {
  const {refusedCount, ignoredColumns, isEncodingAssumed} = report;
  const [outcome, setOutcome] = useState();
  const rows = useMemo(
    () => report.rows.filter(row => !outcome || row.outcome === outcome),
    [outcome, report.rows],
  );

  return (
    <List
      items={rows}
      keyExtractor={row => String(row.rowNumber)}
      renderItem={row => renderRow(row, hasRowNumbers)}
      header={
        <>
          {isEncodingAssumed && (
            <Banner
              tone="warning"
              message="This file isn’t UTF-8, so accents and other alphabets may be misread. If a name looks wrong, save the file as “CSV UTF-8” and choose it again."
            />
          )}
          {refusedCount > 0 && (
            <Banner
              tone="warning"
              message={`${formatCount(
                refusedCount,
                'row',
              )} can’t be added. Fix the file and import it again later: nothing is added twice.`}
            />
          )}
          {ignoredColumns.length > 0 && (
            <Banner
              tone="neutral"
              message={`Columns left out: ${formatList(ignoredColumns)}`}
            />
          )}
          <FilterChips
            label="Rows"
            options={listFilters(report)}
            value={outcome}
            onChange={setOutcome}
          />
        </>
      }
      empty={
        <EmptyState
          isCompact
          title={
            outcome ? 'No such rows' : 'The file has a header, but no contacts'
          }
        />
      }
    />
  );
};

export default ImportPreview;
