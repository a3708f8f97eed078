import {Avatar, CallButton, Group, ListRow, SectionHeader} from '~components';
import useMe from '~hooks/useMe';
import {formatList, getFirstName} from '~utils/textFormat';

const JobCrew = ({crew}) => {
  const me = useMe();
  const coworkers = crew.filter(member => member.id !== me.id);
  const firstNames = coworkers.map(member => getFirstName(member.name));

  return (
    <>
      <SectionHeader
        title="Crew"
        detail={
          coworkers.length > 0 ? formatList(['You', ...firstNames]) : 'Just you'
        }
      />
      {coworkers.length > 0 && (
        <Group>
          {coworkers.map(({id, name, phone}) => (
            <ListRow
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={phone}
              trailingControl={
                Boolean(phone) && (
                  <CallButton label={`Call ${name}`} phone={phone} />
                )
              }
            />
          ))}
        </Group>
      )}
    </>
  );
};

export default JobCrew;
