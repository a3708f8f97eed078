import {useNavigation} from '@react-navigation/native';
import useAction from '~hooks/useAction';
import useConfirm from '~hooks/useConfirm';
import {showDeletionToast} from '~hooks/useDeleteOrArchive';
import {
  useCountContactDependentsMutation,
  useDeleteContactMutation,
  useRestoreContactMutation,
} from '~services/contactService';
import {formatCount} from '~utils/numberFormat';
import {formatList} from '~utils/textFormat';
import {showToast} from '~utils/toast';

const listCounts = countsByNoun =>
  formatList(
    Object.entries(countsByNoun)
      .filter(([, count]) => count > 0)
      .map(([noun, count]) => formatCount(count, noun)),
  );

const describeArchiving = ({
  draftQuoteCount,
  sentQuoteCount,
  projectCount,
  futureAssignmentCount,
}) => {
  const kept = listCounts({
    quote: draftQuoteCount + sentQuoteCount,
    project: projectCount,
  });
  const cancelled = listCounts({'upcoming job': futureAssignmentCount});
  return [
    `Their records are kept: they move to the archive with ${kept}, where you can restore them.`,
    cancelled && `This cancels ${cancelled}.`,
  ];
};

const describeDeletion = ({
  requirementCount,
  draftQuoteCount,
  projectCount,
}) => {
  const deleted = listCounts({
    requirement: requirementCount,
    'draft quote': draftQuoteCount,
    project: projectCount,
  });
  return [
    deleted && `This also deletes ${deleted}.`,
    projectCount > 0
      ? 'If a project has jobs, hours or signatures, everything is archived instead.'
      : 'This can’t be undone.',
  ];
};

const buildConfirmation = (name, dependents) => {
  const isArchiving =
    dependents.sentQuoteCount > 0 || dependents.futureAssignmentCount > 0;
  const verb = isArchiving ? 'Archive' : 'Delete';
  const sentences = isArchiving
    ? describeArchiving(dependents)
    : describeDeletion(dependents);
  return {
    title: `${verb} ${name}?`,
    message: sentences.filter(Boolean).join(' '),
    confirmLabel: verb,
    isDestructive: true,
  };
};

/** Returns the admin's functions that delete and restore a contact. */
const useContactActions = () => {
  const navigation = useNavigation();
  const askConfirmation = useConfirm();
  const [countDependents] = useCountContactDependentsMutation();
  const [requestDeletion] = useDeleteContactMutation();
  const [requestRestore] = useRestoreContactMutation();

  const [deleteContact] = useAction(async ({id, name}) => {
    const dependents = await countDependents(id).unwrap();
    if (await askConfirmation(buildConfirmation(name, dependents))) {
      const {outcome} = await requestDeletion(id).unwrap();
      showDeletionToast(name, outcome, 'their');
      navigation.goBack();
    }
  });

  const [restoreContact] = useAction(async ({id, name}) => {
    await requestRestore(id).unwrap();
    showToast(`${name} restored`);
  });

  return {deleteContact, restoreContact};
};

export default useContactActions;
