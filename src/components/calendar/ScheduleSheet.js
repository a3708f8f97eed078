import Moon from 'lucide-react-native/icons/moon';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import {ScrollView, useWindowDimensions} from 'react-native';
import {Banner, BottomSheet, Button, Form, Row, Stack} from '~components';
import {isOvernight} from '~domain/assignmentWindows';
import useConfirmDiscard from '~hooks/useConfirmDiscard';
import useDateTimePicker from '~hooks/useDateTimePicker';
import useFormat from '~hooks/useFormat';
import {describeConflicts, describeAddedOvertime} from '~utils/scheduleFormat';
import {changeStartTime} from './WindowFields';

// Leaves room for the form under many warnings, or large text.
const MAX_BANNER_SHARE = 0.27;
const OVERNIGHT_MESSAGE =
  'An assignment ends by midnight, so these hours are assigned as two: one until midnight and one after it.';

/**
 * The frame of the assign and move sheets, for the result of useScheduleForm.
 * What saving would cause stays in view above the button, which is named by `verb`.
 */
const ScheduleSheet = ({
  schedule: {form, values, conflicts, overtimes},
  verb,
  allowsOvernight,
  isDisabled,
  notice,
  onSaved,
  close,
  ...sheetProps
}) => {
  const format = useFormat();
  const windowHeight = useWindowDimensions().height;
  const askToDiscard = useConfirmDiscard();
  const {pickTime} = useDateTimePicker();
  const hasConflicts = conflicts.length > 0;
  const isSplit = allowsOvernight && isOvernight(values);
  const hasDates = isSplit || values.extraDates?.length > 0;
  const plainLabel = isSplit ? `${verb} as two` : verb;

  const dismissSheet = async () => {
    if (!form.isDirty || (await askToDiscard())) {
      close();
    }
  };

  const saveAndClose = async () => {
    const outcome = await form.saveForm();
    if (outcome) {
      onSaved(outcome.result);
      close(true);
    }
  };

  const pickStartTime = async () => {
    const time = await pickTime({title: 'From', value: values.startTime});
    if (time) {
      changeStartTime(form, values, time);
    }
  };

  const banners = [
    notice && {tone: 'danger', message: notice},
    form.errorMessage && {tone: 'danger', message: form.errorMessage},
    hasConflicts && {
      tone: 'warning',
      message: describeConflicts(conflicts, format, {hasDates}),
    },
    overtimes.length > 0 && {
      tone: 'warning',
      icon: TrendingUp,
      message: describeAddedOvertime(overtimes),
    },
    isSplit && {icon: Moon, message: OVERNIGHT_MESSAGE},
  ].filter(Boolean);

  const footer = (
    <>
      {banners.length > 0 && (
        <ScrollView style={{maxHeight: windowHeight * MAX_BANNER_SHARE}}>
          <Stack gap="sm">
            {banners.map(banner => (
              <Banner key={banner.message} {...banner} />
            ))}
          </Stack>
        </ScrollView>
      )}
      <Row>
        {hasConflicts && (
          <Button
            fill
            variant="secondary"
            label="Change time"
            onPress={pickStartTime}
          />
        )}
        <Button
          fill
          label={hasConflicts ? `${verb} anyway` : plainLabel}
          disabled={isDisabled}
          isLoading={form.isSaving}
          onPress={saveAndClose}
        />
      </Row>
    </>
  );

  return (
    <Form form={form}>
      <BottomSheet onDismiss={dismissSheet} footer={footer} {...sheetProps} />
    </Form>
  );
};

export default ScheduleSheet;
