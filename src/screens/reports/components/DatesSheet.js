import {Chip, DateField, FieldRow, FormSheet, Row} from '~components';
import {
  findDatesError,
  listDatePresets,
  MAX_REPORT_DAYS,
} from '~domain/reportDates';
import useSaveForm from '~hooks/useSaveForm';
import useToday from '~hooks/useToday';

const ERROR_MESSAGES = {
  before_start: 'Choose a day on or after the first.',
  range_too_long: `A report covers up to ${MAX_REPORT_DAYS} days.`,
};

const validateLastDay = (_to, dates) => ERROR_MESSAGES[findDatesError(dates)];

/** Closes with {from, to}, or with null for the current pay period. */
const DatesSheet = ({dates, close}) => {
  const today = useToday();
  const form = useSaveForm({
    toFormValues: () => dates,
    onSave: values => values,
  });

  return (
    <FormSheet
      title="Choose dates"
      form={form}
      saveLabel="Show report"
      onDismiss={() => close()}>
      <Row wrap>
        <Chip label="This pay period" onPress={() => close(null)} />
        {listDatePresets(today).map(({label, ...presetDates}) => (
          <Chip key={label} label={label} onPress={() => close(presetDates)} />
        ))}
      </Row>
      <FieldRow>
        <DateField isShort name="from" label="First day" />
        <DateField
          isShort
          name="to"
          label="Last day"
          validate={validateLastDay}
        />
      </FieldRow>
    </FormSheet>
  );
};

export default DatesSheet;
