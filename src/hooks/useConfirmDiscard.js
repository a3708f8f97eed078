import useConfirm from './useConfirm';

/** Returns `askToDiscard()`, which resolves to true if the user gives up unsaved input. */
const useConfirmDiscard = () => {
  const askConfirmation = useConfirm();
  return () =>
    askConfirmation({
      title: 'Discard your changes?',
      message: 'What you entered here hasn’t been saved.',
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
};

export default useConfirmDiscard;
