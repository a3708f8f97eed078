import {useMemo} from 'react';
import {SectionList, View} from 'react-native';
import useRefreshControl from '~hooks/useRefreshControl';
import {createStyles} from '~theme';
import SectionHeader from '../common/SectionHeader';
import GroupItem from './GroupItem';

const getItemId = item => item.id;

/**
 * A virtualized list of `items`, or of `sections` ({title, detail?, data}).
 * Rows share one card unless `isGrouped` is false. `header` stays visible above `empty`.
 */
const List = ({
  items,
  sections,
  renderItem,
  isGrouped = true,
  header,
  footer,
  empty,
  onRefresh,
  contentContainerStyle,
  ...props
}) => {
  const styles = useStyles();
  const refreshControl = useRefreshControl(onRefresh);
  const filledSections = useMemo(
    () => (sections ?? [{data: items}]).filter(({data}) => data.length > 0),
    [items, sections],
  );

  const renderRow = ({item, index, section}) =>
    isGrouped ? (
      <GroupItem index={index} count={section.data.length}>
        {renderItem(item, index)}
      </GroupItem>
    ) : (
      <View style={index > 0 && styles.spaceAbove}>
        {renderItem(item, index)}
      </View>
    );

  const renderSectionHeader = ({section}) =>
    section.title ? (
      <SectionHeader
        title={section.title}
        detail={section.detail}
        action={section.action}
        style={[
          styles.sectionHeader,
          section !== filledSections[0] && styles.laterSectionHeader,
        ]}
      />
    ) : null;

  return (
    <SectionList
      sections={filledSections}
      keyExtractor={getItemId}
      renderItem={renderRow}
      renderSectionHeader={renderSectionHeader}
      stickySectionHeadersEnabled={false}
      ListHeaderComponent={
        header ? <View style={styles.header}>{header}</View> : null
      }
      ListFooterComponent={
        footer ? <View style={styles.footer}>{footer}</View> : null
      }
      ListEmptyComponent={empty}
      refreshControl={refreshControl}
      initialNumToRender={16}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, contentContainerStyle]}
      {...props}
    />
  );
};

const useStyles = createStyles(({spacing}) => ({
  content: {
    flexGrow: 1,
    padding: spacing.lg,
  },
  header: {gap: spacing.md, marginBottom: spacing.md},
  footer: {gap: spacing.md, marginTop: spacing.md},
  spaceAbove: {marginTop: spacing.md},
  sectionHeader: {marginBottom: spacing.md},
  laterSectionHeader: {marginTop: spacing.lg},
}));

export default List;
