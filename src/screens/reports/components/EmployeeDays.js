import Clock from 'lucide-react-native/icons/clock';
import {AddRow, EmptyState, List} from '~components';
import TimeEntryRow from '~components/time/TimeEntryRow';
import {listReportedDays} from '~domain/employeePeriod';
import {needsReview} from '~domain/timeEntryRules';
import {countEntrySeconds} from '~domain/timesheet';
import useCompany from '~hooks/useCompany';
import useFormat from '~hooks/useFormat';
import useNow from '~hooks/useNow';
import useOverlay from '~hooks/useOverlay';
import useToday from '~hooks/useToday';
import {formatHours} from '../reportText';
import DaySummary from './DaySummary';
import EmployeeBanners from './EmployeeBanners';
import EntrySheet from './EntrySheet';
import PayCard from './PayCard';

const toEntryRow = entry => ({id: entry.id, entry});

/** An employee's totals, then each day's entries. `onAddTime(days)` is absent for someone who cannot. */
const EmployeeDays = ({
  report,
  entries,
  deletedEntries,
  onAddTime,
  onRefresh,
}) => {
  const {timeZone} = useCompany();
  const {formatDay} = useFormat();
  const now = useNow();
  const today = useToday();
  const openOverlay = useOverlay();
  const flaggedEntry = entries.find(needsReview);

  const openEntry = entry => openOverlay(EntrySheet, {entry, entries});

  const isMissingTime = day =>
    day.entries.length === 0 &&
    day.assignedSeconds > 0 &&
    !day.isClosed &&
    day.date <= today;

  const toSection = day => ({
    key: day.date,
    title: formatDay(day.date),
    detail: day.workedSeconds > 0 && `${formatHours(day.workedSeconds)} worked`,
    data: [
      {id: 'summary', day},
      ...day.entries.map(toEntryRow),
      onAddTime && isMissingTime(day) && {id: 'add', day},
    ].filter(Boolean),
  });

  const renderEntry = entry => {
    const deletedProps = entry.deletedAt && {
      entry: {...entry, status: 'deleted', flags: []},
      subtitle: formatDay(entry.start),
    };
    return (
      <TimeEntryRow
        entry={entry}
        seconds={countEntrySeconds(entry, entry.deletedAt ?? now)}
        onPress={() => openEntry(entry)}
        {...deletedProps}
      />
    );
  };

  const renderRow = ({id, day, entry}) => {
    if (entry) {
      return renderEntry(entry);
    }
    return id === 'summary' ? (
      <DaySummary day={day} />
    ) : (
      <AddRow
        label={`Add time for ${formatDay(day.date)}`}
        onPress={() => onAddTime([day])}
      />
    );
  };

  return (
    <List
      header={
        <>
          <EmployeeBanners
            report={report}
            onOpenFlagged={flaggedEntry && (() => openEntry(flaggedEntry))}
          />
          <PayCard report={report} />
        </>
      }
      sections={[
        ...listReportedDays(report, entries, timeZone).map(toSection),
        {
          key: 'deleted',
          title: 'Deleted, not paid',
          data: deletedEntries.map(toEntryRow),
        },
      ]}
      renderItem={renderRow}
      empty={
        <EmptyState
          isCompact
          icon={Clock}
          title="No time on these dates"
          message="Step to another pay period to see earlier hours."
          action={
            onAddTime && {
              label: 'Add time',
              onPress: () => onAddTime(report.days),
            }
          }
        />
      }
      onRefresh={onRefresh}
    />
  );
};

export default EmployeeDays;
