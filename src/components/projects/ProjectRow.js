import {StyleSheet} from 'react-native';
import {Badge, ListRow, ProgressBar, Row, Text} from '~components';
import {getProjectBadge} from '~domain/projects';

/** A project in a list. It takes ListRow's props. */
const ProjectRow = ({project, ...props}) => {
  const {doneWorkOrderCount, workOrderCount} = project;

  return (
    <ListRow
      title={project.name}
      subtitle={project.contactName}
      trailing={<Badge {...getProjectBadge(project)} />}
      {...props}>
      {workOrderCount > 0 && (
        <Row>
          <ProgressBar
            value={doneWorkOrderCount / workOrderCount}
            color={doneWorkOrderCount === workOrderCount ? 'success' : 'info'}
            style={styles.bar}
          />
          <Text variant="small" color="textSecondary">
            {doneWorkOrderCount} of {workOrderCount} done
          </Text>
        </Row>
      )}
    </ListRow>
  );
};

const styles = StyleSheet.create({bar: {flex: 1, maxWidth: 96, height: 6}});

export default ProjectRow;
