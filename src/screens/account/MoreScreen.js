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
import {MORE_SECTIONS} from '~routes/tabs';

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

  const renderSection = ({title, tabNames}) => {
    const sectionTabs = tabNames.flatMap(name =>
      tabs.filter(tab => tab.name === name),
    );
    return (
      sectionTabs.length > 0 && (
        <Stack key={title}>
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
      {MORE_SECTIONS.map(renderSection)}
    </Screen>
  );
};

export default MoreScreen;
