import Banner from '../common/Banner';
import Button from '../common/Button';

const FormFooter = ({form, saveLabel = 'Save', saveIcon, onSave}) => (
  <>
    {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
    <Button
      label={saveLabel}
      icon={saveIcon}
      isLoading={form.isSaving}
      onPress={onSave}
    />
  </>
);

export default FormFooter;
