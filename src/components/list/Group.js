import {Children} from 'react';
import {View} from 'react-native';
import GroupItem from './GroupItem';

/** One card with a divider between its children. */
const Group = ({children, ...props}) => {
  const rows = Children.toArray(children);

  return (
    <View {...props}>
      {rows.map((row, index) => (
        <GroupItem key={row.key} index={index} count={rows.length}>
          {row}
        </GroupItem>
      ))}
    </View>
  );
};

export default Group;
