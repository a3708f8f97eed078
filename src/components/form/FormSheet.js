import {useContext} from 'react';
import useConfirmDiscard from '~hooks/useConfirmDiscard';
import {showToast} from '~utils/toast';
import BottomSheet from '../overlay/BottomSheet';
import {OverlayLayerContext} from '../overlay/overlayContexts';
import Form from './Form';
import FormFooter from './FormFooter';

/** A BottomSheet for the useSaveForm result `form`. It closes with what `onSave` returned. */
const FormSheet = ({
  form,
  saveLabel,
  saveIcon,
  isDestructive,
  successMessage,
  ...sheetProps
}) => {
  const {close} = useContext(OverlayLayerContext);
  const askToDiscard = useConfirmDiscard();

  const dismissSheet = async () => {
    if (!form.isDirty || (await askToDiscard())) {
      close();
    }
  };

  const saveAndClose = async () => {
    const outcome = await form.saveForm();
    if (!outcome) {
      return;
    }
    if (successMessage) {
      showToast(successMessage);
    }
    close(outcome.result);
  };

  return (
    <Form form={form}>
      <BottomSheet
        onDismiss={dismissSheet}
        footer={
          <FormFooter
            form={form}
            saveLabel={saveLabel}
            saveIcon={saveIcon}
            isDestructive={isDestructive}
            onSave={saveAndClose}
          />
        }
        {...sheetProps}
      />
    </Form>
  );
};

export default FormSheet;
