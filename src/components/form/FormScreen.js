import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect, useEffectEvent, useState} from 'react';
import useConfirmDiscard from '~hooks/useConfirmDiscard';
import {showToast} from '~utils/toast';
import Screen from '../screen/Screen';
import Form from './Form';
import FormFooter from './FormFooter';

/**
 * A Screen for the useSaveForm result `form`, with Save pinned above the keyboard.
 * After a save it shows `successMessage` and calls `onSaved(result)`, or goes back.
 * It calls `onDiscard()` when the user chooses to leave unsaved input.
 */
const FormScreen = ({
  form,
  saveLabel,
  saveIcon,
  successMessage,
  onSaved,
  onDiscard,
  ...screenProps
}) => {
  const navigation = useNavigation();
  const askToDiscard = useConfirmDiscard();
  const [outcome, setOutcome] = useState();

  usePreventRemove(form.isDirty, async ({data}) => {
    if (await askToDiscard()) {
      onDiscard?.();
      navigation.dispatch(data.action);
    }
  });

  const completeSave = useEffectEvent(result => {
    if (successMessage) {
      showToast(successMessage);
    }
    if (onSaved) {
      onSaved(result);
    } else {
      navigation.goBack();
    }
  });

  // Leaving waits for the render in which the saved form is no longer dirty.
  useEffect(() => {
    if (outcome) {
      completeSave(outcome.result);
    }
  }, [outcome]);

  return (
    <Form form={form}>
      <Screen
        onRefresh={null}
        footer={
          <FormFooter
            form={form}
            saveLabel={saveLabel}
            saveIcon={saveIcon}
            onSave={async () => setOutcome(await form.saveForm())}
          />
        }
        {...screenProps}
      />
    </Form>
  );
};

export default FormScreen;
