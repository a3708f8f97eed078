import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useFormContext, useWatch} from 'react-hook-form';
import {DateTimeField, PickerField, SwitchField, TextField} from '~components';
import {
  addDays,
  combineDateAndTime,
  countDaysBetween,
  countSecondsBetween,
  getLocalDate,
  getLocalTime,
  toInstant,
} from '~domain/localDate';
import {
  alignStart,
  findTimerRemainder,
  findTimesError,
  MAX_ENTRY_SECONDS,
} from '~domain/timeEntryRules';
import {getTarget} from '~domain/timers';
import useTimeTargetPicker from '~hooks/time/useTimeTargetPicker';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useToday from '~hooks/useToday';
import {getErrorMessage} from '~utils/errorMessages';
import {formatDuration} from '~utils/numberFormat';
import {getTargetTitle} from '~utils/timeLabels';

/** useSaveForm's `fieldNames` for these fields. */
export const ENTRY_FIELD_NAMES = {workOrderId: 'target', activity: 'target'};

/** Returns the form values of an entry, or of a draft that has only some of its members. */
export const toEntryFormValues = entry => ({
  target: entry.workOrderId || entry.activity ? getTarget(entry) : '',
  start: entry.start ?? '',
  end: entry.end ?? '',
  note: entry.note ?? '',
  editReason: '',
  deletesRemainder: false,
});

/** The inverse of toEntryFormValues. A target member is null where it must replace an entry's. */
export const toEntryFields = ({target, deletesRemainder, ...values}) => ({
  workOrderId: null,
  workOrderTitle: null,
  projectName: null,
  activity: null,
  ...target,
  ...values,
});

/** Returns the entry that the form's `values` ask to delete with their correction, if any. */
export const findRemainderToDelete = (values, {entries, original}) =>
  values.deletesRemainder &&
  findTimerRemainder(values.end, {entries, original});

/**
 * The job, start, end and note of an entry, inside a Form. The times are checked
 * against `entries`, the employee's others; `original` is the entry being corrected.
 */
const TimeEntryFields = ({entries, original}) => {
  const {timeZone} = useCompany();
  const {formatDay, formatTimeRange} = useFormat();
  const {formState, setValue, trigger} = useFormContext();
  const [start, end] = useWatch({name: ['start', 'end']});
  const pickTarget = useTimeTargetPicker();
  const today = useToday();

  const validateEnd = (_, values) => {
    const now = toInstant(Date.now());
    const error =
      values.start && findTimesError(values, {entries, original, now});
    if (error?.entry) {
      const {entry} = error;
      const times = formatTimeRange(entry.start, entry.end);
      return `This overlaps ${getTargetTitle(entry)}, ${times}.`;
    }
    return error && getErrorMessage(error);
  };

  const getDate = instant => getLocalDate(instant, timeZone);
  const setEnd = (date, instant) =>
    setValue(
      'end',
      combineDateAndTime(date, getLocalTime(instant, timeZone), timeZone),
      {shouldDirty: true, shouldValidate: formState.isSubmitted},
    );

  // A new start date takes the end's date along.
  const followStart = newStart => {
    const otherEntries = entries.filter(({id}) => id !== original?.id);
    setValue('start', alignStart(newStart, otherEntries), {shouldDirty: true});
    const dayCount =
      start && end ? countDaysBetween(getDate(start), getDate(newStart)) : 0;
    if (dayCount !== 0) {
      setEnd(addDays(getDate(end), dayCount), end);
    }
    if (formState.isSubmitted) {
      trigger('end');
    }
  };

  // An entry cut at midnight ends on the next date, but a new end time of 4:30 PM means the start's date.
  const correctEndDate = newEnd => {
    const hasSameDate = start && end && getDate(newEnd) === getDate(end);
    if (hasSameDate && countSecondsBetween(start, newEnd) > MAX_ENTRY_SECONDS) {
      setEnd(getDate(start), newEnd);
    }
  };

  const remainder = findTimerRemainder(end, {entries, original});
  const seconds = start && end ? countSecondsBetween(start, end) : 0;

  return (
    <>
      <PickerField
        name="target"
        label="Job or activity"
        required="Choose a job or an activity."
        icon={ChevronDown}
        pickValue={value => pickTarget({title: 'Job or activity', value})}
        formatValue={getTargetTitle}
      />
      <DateTimeField
        name="start"
        label="Start"
        required
        maximumDate={today}
        onChange={followStart}
      />
      <DateTimeField
        name="end"
        label="End"
        required
        maximumDate={today}
        validate={validateEnd}
        onChange={correctEndDate}
        hint={seconds > 0 ? `${formatDuration(seconds)} in total` : undefined}
      />
      {remainder && (
        <SwitchField
          name="deletesRemainder"
          label="Delete the rest of this timer"
          hint={`${formatDay(remainder.start)}, ${formatTimeRange(
            remainder.start,
            remainder.end,
          )}`}
        />
      )}
      <TextField name="note" label="Note" multiline />
    </>
  );
};

export default TimeEntryFields;
