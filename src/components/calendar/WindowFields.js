import {DateField, FieldRow, TimeField} from '~components';
import {addMinutesToTime, countMinutesUntil} from '~domain/assignmentWindows';

const EDIT = {shouldDirty: true, shouldValidate: true};

/** Moves the end with the start, so that the window keeps its length. */
export const changeStartTime = (form, {startTime, endTime}, newStartTime) => {
  const minuteCount = countMinutesUntil(startTime, endTime);
  form.setValue('startTime', newStartTime, EDIT);
  form.setValue('endTime', addMinutesToTime(newStartTime, minuteCount), EDIT);
};

const WindowFields = ({schedule: {form, values}, onChangeDate}) => (
  <FieldRow>
    <DateField isShort name="date" label="Date" onChange={onChangeDate} />
    <TimeField
      name="startTime"
      label="From"
      onChange={time => changeStartTime(form, values, time)}
    />
    <TimeField name="endTime" label="To" />
  </FieldRow>
);

export default WindowFields;
