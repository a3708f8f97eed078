import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Plus from 'lucide-react-native/icons/plus';
import {StyleSheet} from 'react-native';
import {HeaderButton, SegmentedControl} from '~components';
import {addDays} from '~domain/localDate';
import useIsTablet from '~hooks/useIsTablet';
import usePicker from '~hooks/usePicker';

const VIEWS = [
  {value: 'day', label: 'Day'},
  {value: 'week', label: 'Week'},
];

const HeaderActions = ({calendar, actions}) => {
  const {view, date, today, setView, setDate} = calendar;
  const openPicker = usePicker();
  const stepDate = direction =>
    setDate(addDays(date, direction * (view === 'day' ? 1 : 7)));
  const viewLabel = VIEWS.find(({value}) => value === view).label;

  const pickView = async () => {
    const option = await openPicker({
      title: 'View',
      value: view,
      options: VIEWS,
    });
    setView(option?.value ?? view);
  };

  return (
    <>
      {useIsTablet() ? (
        <>
          <HeaderButton
            icon={ChevronLeft}
            label={`Previous ${view}`}
            onPress={() => stepDate(-1)}
          />
          <HeaderButton label="Today" onPress={() => setDate(undefined)} />
          <HeaderButton
            icon={ChevronRight}
            label={`Next ${view}`}
            onPress={() => stepDate(1)}
          />
          <SegmentedControl
            label="View"
            options={VIEWS}
            value={view}
            onChange={setView}
            style={styles.views}
          />
          <HeaderButton
            icon={Ellipsis}
            label="Calendar options"
            onPress={actions.openOptions}
          />
        </>
      ) : (
        <HeaderButton
          label={`View, ${viewLabel}`}
          shortLabel={viewLabel}
          trailingIcon={ChevronDown}
          onPress={pickView}
        />
      )}
      <HeaderButton
        isMain
        icon={Plus}
        label="Assign a job"
        shortLabel="Assign"
        // On today, the work order's plan decides the date.
        onPress={() =>
          actions.assign({date: date === today ? undefined : date})
        }
      />
    </>
  );
};

const styles = StyleSheet.create({views: {minWidth: 132}});

export default HeaderActions;
