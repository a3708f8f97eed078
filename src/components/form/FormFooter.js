import Banner from '../common/Banner';
import Button from '../common/Button';

const FormFooter = ({
  form,
  saveLabel = 'Save',
  saveIcon,
  isDestructive,
  onSave,
}) => (
  <>
    {form.errorMessage && <Banner tone="danger" message={form.errorMessage} />}
    <Button
      label={saveLabel}
      icon={saveIcon}
      variant={isDestructive ? 'destructive' : 'primary'}
      isLoading={form.isSaving}
      onPress={onSave}
    />
  </>
);

export default FormFooter;
