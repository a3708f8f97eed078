import sortBy from 'lodash-es/sortBy';
import xor from 'lodash-es/xor';
import {useState} from 'react';
import {
  AddRow,
  Avatar,
  Badge,
  CheckboxRow,
  Field,
  Group,
  QueryState,
  SearchField,
  Text,
  useField,
} from '~components';
import {listWeekDates} from '~domain/localDate';
import useCompany from '~hooks/useCompany';
import useToday from '~hooks/useToday';
import {formatDuration} from '~utils/numberFormat';
import {matchesSearch} from '~utils/textFormat';

const PAGE_SIZE = 10;
const BADGES = {
  free: {label: 'Free', tone: 'success'},
  busy: {label: 'Busy', tone: 'warning'},
  off: {label: 'Time off', tone: 'neutral'},
};

const describeLoad = ({weekSeconds}, weekName) =>
  weekSeconds !== undefined &&
  `${weekSeconds > 0 ? formatDuration(weekSeconds) : 'No hours'} ${weekName}`;

/** Picks `employeeIds` for the result of useScheduleForm. Whoever was picked at first, or before the latest search, stays on top. */
const CrewField = ({label, schedule: {availability, values}, isSingle}) => {
  const isThisWeek = listWeekDates(
    useToday(),
    useCompany().periodAnchor,
  ).includes(values.date);
  const {field, error} = useField({
    name: 'employeeIds',
    validate: ids =>
      availability.data?.some(({employeeId}) => ids.includes(employeeId)) ||
      'Choose who does the job.',
  });
  const [pinnedIds, setPinnedIds] = useState(field.value);
  const [search, setSearch] = useState('');
  const [shownCount, setShownCount] = useState(PAGE_SIZE);
  const isPicked = ({employeeId}) => field.value.includes(employeeId);

  const changeSearch = text => {
    setSearch(text);
    setPinnedIds(field.value);
  };

  const renderEmployee = item => (
    <CheckboxRow
      key={item.employeeId}
      role={isSingle ? 'radio' : 'checkbox'}
      isRound={isSingle}
      leading={<Avatar name={item.name} size={36} />}
      title={item.name}
      titleLines={1}
      subtitle={describeLoad(item, isThisWeek ? 'this week' : 'that week')}
      trailing={<Badge {...BADGES[item.status]} />}
      isChecked={isPicked(item)}
      onChange={() =>
        field.onChange(
          isSingle ? [item.employeeId] : xor(field.value, [item.employeeId]),
        )
      }
    />
  );

  const renderList = items => {
    const matches = sortBy(
      items.filter(({name}) => matchesSearch(name, search)),
      ({employeeId}) => !pinnedIds.includes(employeeId),
    );
    const shown = matches.filter(
      (item, index) => index < shownCount || isPicked(item),
    );
    return (
      <>
        {items.length > PAGE_SIZE && (
          <SearchField
            label="Search people"
            value={search}
            onChange={changeSearch}
          />
        )}
        {matches.length === 0 && <Text variant="caption">Nobody matches.</Text>}
        <Group>
          {shown.map(renderEmployee)}
          {shown.length < matches.length && (
            <AddRow
              label="Show more people"
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </Group>
      </>
    );
  };

  return (
    <Field label={label}>
      {/* Below the list, the error would be out of view. */}
      {error && (
        <Text role="alert" variant="caption" color="danger">
          {error}
        </Text>
      )}
      <QueryState query={availability} skeleton="rows" isCompact>
        {renderList}
      </QueryState>
    </Field>
  );
};

export default CrewField;
