import Plus from 'lucide-react-native/icons/plus';
import Users from 'lucide-react-native/icons/users';
import {useState} from 'react';
import {
  Avatar,
  Badge,
  EmptyState,
  FilterChips,
  HeaderButton,
  ListRow,
  PagedList,
  Screen,
  SearchField,
} from '~components';
import {ROLE_LABELS} from '~domain/roles';
import useFormat from '~hooks/useFormat';
import usePagedQuery from '~hooks/usePagedQuery';
import useSearch from '~hooks/useSearch';
import useSelectedDetail from '~hooks/useSelectedDetail';
import {useListEmployeesInfiniteQuery} from '~services/employeeService';
import {joinDetails} from '~utils/textFormat';

const FILTERS = [
  {value: 'active', label: 'Active', params: {active: true}},
  {
    value: 'inactive',
    label: 'Inactive',
    params: {active: false},
    emptyMessage: 'People you deactivate are listed here.',
  },
  {
    value: 'archived',
    label: 'Archived',
    params: {archived: true},
    emptyMessage: 'Deleted people whose records are kept are listed here.',
  },
];

const EmployeesScreen = ({navigation}) => {
  const {formatMoney} = useFormat();
  const selected = useSelectedDetail();
  const [filterValue, setFilterValue] = useState('active');
  const [search, searchFieldProps] = useSearch();
  const filter = FILTERS.find(({value}) => value === filterValue);
  const query = usePagedQuery(useListEmployeesInfiniteQuery, {
    search,
    ...filter.params,
  });

  const renderEmployee = ({
    id,
    name,
    role,
    active,
    hourlyRate,
    authSubject,
  }) => (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      subtitle={joinDetails(
        ROLE_LABELS[role],
        Number(hourlyRate) > 0 && `${formatMoney(hourlyRate)} an hour`,
      )}
      trailing={active && !authSubject && <Badge label="Invited" />}
      hasChevron
      isSelected={id === selected?.employeeId}
      onPress={() => navigation.navigate('EmployeeDetail', {employeeId: id})}
    />
  );

  return (
    <Screen
      title="Employees"
      actions={
        <HeaderButton
          isMain
          icon={Plus}
          label="Add employee"
          shortLabel="Add"
          onPress={() => navigation.navigate('EmployeeForm')}
        />
      }
      headerContent={
        <SearchField label="Name or email" {...searchFieldProps} />
      }
      isScrollable={false}>
      <PagedList
        query={query}
        search={search}
        header={
          <FilterChips
            label="Status"
            options={FILTERS}
            value={filterValue}
            onChange={setFilterValue}
          />
        }
        empty={
          <EmptyState
            icon={Users}
            title={`No ${filterValue} employees`}
            message={filter.emptyMessage}
          />
        }
        renderItem={renderEmployee}
      />
    </Screen>
  );
};

export default EmployeesScreen;
