import Icon from '../common/Icon';
import Group from '../list/Group';
import ListRow from '../list/ListRow';
import BottomSheet from './BottomSheet';

const ActionMenu = ({title = 'Actions', subtitle, actions, close}) => (
  <BottomSheet title={title} subtitle={subtitle}>
    <Group>
      {actions.filter(Boolean).map(action => {
        const color = action.isDestructive ? 'danger' : 'text';
        return (
          <ListRow
            key={action.label}
            aria-label={action.label}
            title={action.label}
            titleColor={color}
            subtitle={action.description}
            subtitleLines={0}
            leading={action.icon && <Icon icon={action.icon} color={color} />}
            disabled={action.disabled}
            onPress={() => close(action)}
          />
        );
      })}
    </Group>
  </BottomSheet>
);

export default ActionMenu;
