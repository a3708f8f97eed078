import {
  Group,
  ListRow,
  NotificationBell,
  Screen,
  SectionHeader,
  Stack,
} from '~components';
import useCompany from '~hooks/useCompany';
import useTabs from '~hooks/useTabs';

const SECTIONS = [
  {key: 'own', title: 'My work'},
  {key: 'office', title: 'Office'},
];

const useNoSubtitle = () => undefined;

const MoreRow = ({tab, onPress}) => {
  const {useSubtitle = useNoSubtitle} = tab;
  const subtitle = useSubtitle();

  return (
    <ListRow
      icon={tab.icon}
      title={tab.label}
      subtitle={subtitle}
      hasChevron
      onPress={onPress}
    />
  );
};

const MoreScreen = ({navigation}) => {
  const company = useCompany();
  const {tabs} = useTabs();

  const renderSection = ({key, title}) => {
    const sectionTabs = tabs.filter(tab => tab.moreSection === key);
    return (
      sectionTabs.length > 0 && (
        <Stack key={key}>
          <SectionHeader title={title} />
          <Group>
            {sectionTabs.map(tab => (
              <MoreRow
                key={tab.name}
                tab={tab}
                onPress={() => navigation.navigate(tab.name)}
              />
            ))}
          </Group>
        </Stack>
      )
    );
  };

  return (
    <Screen title="More" subtitle={company.name} actions={<NotificationBell />}>
      {SECTIONS.map(renderSection)}
    </Screen>
  );
};

export default MoreScreen;
