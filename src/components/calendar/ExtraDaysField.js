import xor from 'lodash-es/xor';
import {ScrollView} from 'react-native';
import {Field, useField} from '~components';
import {MAX_EXTRA_DAY_COUNT} from '~domain/assignmentWindows';
import {addDays, listDates} from '~domain/localDate';
import {createStyles} from '~theme';
import DayButton from './DayButton';

/** The days after `date` on which the same hours are assigned. */
const ExtraDaysField = ({date}) => {
  const styles = useStyles();
  const {field} = useField({name: 'extraDates'});
  const count = field.value.length;

  return (
    <Field label={count > 0 ? `Also on (${count} more)` : 'Also on'}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        style={styles.scroller}
        contentContainerStyle={styles.days}>
        {listDates(addDays(date, 1), addDays(date, MAX_EXTRA_DAY_COUNT)).map(
          day => (
            <DayButton
              key={day}
              role="checkbox"
              date={day}
              isSelected={field.value.includes(day)}
              onPress={() => field.onChange(xor(field.value, [day]))}
              style={styles.day}
            />
          ),
        )}
      </ScrollView>
    </Field>
  );
};

const useStyles = createStyles(({colors, spacing}) => ({
  scroller: {marginHorizontal: -spacing.xl},
  days: {gap: 6, paddingHorizontal: spacing.xl},
  day: {minWidth: 50, paddingHorizontal: 6, backgroundColor: colors.muted},
}));

export default ExtraDaysField;
