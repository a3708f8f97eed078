import uniqBy from 'lodash-es/uniqBy';
import {Card, DateField, FormSheet, SwitchField, ValueRow} from '~components';
import {
  addWeekdays,
  isWeekend,
  shiftAssignments,
} from '~domain/assignmentWindows';
import {getLocalDate} from '~domain/localDate';
import useAssignmentActions from '~hooks/calendar/useAssignmentActions';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useSaveForm from '~hooks/useSaveForm';
import useToday from '~hooks/useToday';
import {formatCount} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';

/**
 * Moves all of `assignments`, a work order's remaining ones in order, to start on
 * another day. `plannedDate` is the day that the work order itself has just moved to.
 */
const ShiftSheet = ({assignments, plannedDate}) => {
  const {timeZone} = useCompany();
  const {formatDay} = useFormat();
  const actions = useAssignmentActions();
  const dates = assignments.map(({start}) => getLocalDate(start, timeZone));

  const form = useSaveForm({
    toFormValues: () => ({
      firstDate: plannedDate ?? addWeekdays(dates[0], 1),
      skipsWeekends: ![...dates, plannedDate ?? dates[0]].some(isWeekend),
    }),
    onSave: values =>
      actions.shiftAssignments(shiftAssignments(assignments, values, timeZone)),
  });
  const changes = shiftAssignments(assignments, form.watch(), timeZone).map(
    ({assignment, window}) => ({
      from: formatDay(assignment.start),
      to: formatDay(window.start),
    }),
  );
  const count = formatCount(assignments.length, 'assignment');

  return (
    <FormSheet
      title={plannedDate ? 'Move the crew too?' : 'Move remaining days'}
      subtitle={joinDetails(
        assignments[0].workOrderTitle,
        'Times and crew stay the same',
      )}
      form={form}
      saveLabel={`Move ${count}`}>
      <DateField
        name="firstDate"
        label="New first day"
        minimumDate={useToday()}
        validate={date => date !== dates[0] || 'Choose another day.'}
      />
      <SwitchField name="skipsWeekends" label="Skip weekends" />
      <Card>
        {uniqBy(changes, ({from, to}) => from + to).map(({from, to}) => (
          <ValueRow key={from + to} label={`${from} moves to`} value={to} />
        ))}
      </Card>
    </FormSheet>
  );
};

export default ShiftSheet;
