import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useFormContext, useWatch} from 'react-hook-form';
import {DateTimeField, PickerField, TextField} from '~components';
import {
  addDays,
  combineDateAndTime,
  countDaysBetween,
  countSecondsBetween,
  getLocalDate,
  getLocalTime,
  toInstant,
} from '~domain/localDate';
import {alignStart, findTimesError} from '~domain/timeEntryRules';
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
});

/** The inverse of toEntryFormValues. A target member is null where it must replace an entry's. */
export const toEntryFields = ({target, ...values}) => ({
  workOrderId: null,
  workOrderTitle: null,
  projectName: null,
  activity: null,
  ...target,
  ...values,
});

/**
 * The job, start, end and note of an entry, inside a Form. The times are checked
 * against `entries`, the employee's others; `original` is the entry being corrected.
 */
const TimeEntryFields = ({entries, original}) => {
  const {timeZone} = useCompany();
  const {formatTimeRange} = useFormat();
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

  // A new start date takes the end's date along.
  const followStart = newStart => {
    const otherEntries = entries.filter(({id}) => id !== original?.id);
    setValue('start', alignStart(newStart, otherEntries), {shouldDirty: true});
    const getDate = instant => getLocalDate(instant, timeZone);
    const dayCount =
      start && end ? countDaysBetween(getDate(start), getDate(newStart)) : 0;
    if (dayCount !== 0) {
      const date = addDays(getDate(end), dayCount);
      const time = getLocalTime(end, timeZone);
      setValue('end', combineDateAndTime(date, time, timeZone), {
        shouldDirty: true,
      });
    }
    if (formState.isSubmitted) {
      trigger('end');
    }
  };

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
        hint={seconds > 0 ? `${formatDuration(seconds)} in total` : undefined}
      />
      <TextField name="note" label="Note" multiline />
    </>
  );
};

export default TimeEntryFields;
