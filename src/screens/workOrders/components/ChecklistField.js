import X from 'lucide-react-native/icons/x';
import {useState} from 'react';
import uuid from 'react-native-uuid';
import {
  AddRow,
  Field,
  IconButton,
  Input,
  ReorderableList,
  useField,
} from '~components';
import {MAX_NAME_LENGTH} from '~domain/limits';
import {createStyles} from '~theme';

const MAX_STEP_COUNT = 200;

const validateSteps = steps => {
  const index = steps.findIndex(
    ({text}) => [...text.trim()].length > MAX_NAME_LENGTH,
  );
  return (
    index >= 0 && `Step ${index + 1} is over ${MAX_NAME_LENGTH} characters.`
  );
};

/** Edits the form's `checklist`. The return key starts the next step. */
const ChecklistField = () => {
  const styles = useStyles();
  const {field, error} = useField({name: 'checklist', validate: validateSteps});
  const [newestId, setNewestId] = useState(null);
  const steps = field.value;
  const canAdd = steps.length < MAX_STEP_COUNT;

  const insertStep = index => {
    const id = uuid.v4();
    setNewestId(id);
    field.onChange([
      ...steps.slice(0, index),
      {id, text: ''},
      ...steps.slice(index),
    ]);
  };

  const renderStep = (step, index) => {
    const continuesList = canAdd && step.text.trim() !== '';
    return (
      <Input
        aria-label={`Step ${index + 1}`}
        placeholder="Describe the step"
        autoCapitalize="sentences"
        autoFocus={step.id === newestId}
        enterKeyHint="next"
        submitBehavior={continuesList ? 'submit' : 'blurAndSubmit'}
        value={step.text}
        onChangeText={text =>
          field.onChange(
            steps.map(other => (other === step ? {...step, text} : other)),
          )
        }
        onSubmitEditing={() => continuesList && insertStep(index + 1)}
        trailing={
          <IconButton
            icon={X}
            label={`Remove step ${index + 1}`}
            onPress={() =>
              field.onChange(steps.filter(other => other !== step))
            }
          />
        }
        style={styles.input}
      />
    );
  };

  return (
    <Field
      label="Checklist"
      hint="The crew checks these off on site."
      error={error}>
      <ReorderableList
        items={steps}
        getLabel={step => step.text || 'empty step'}
        renderItem={renderStep}
        onReorder={field.onChange}
        footer={
          canAdd && (
            <AddRow label="Add step" onPress={() => insertStep(steps.length)} />
          )
        }
      />
    </Field>
  );
};

const useStyles = createStyles(({spacing}) => ({
  input: {borderWidth: 0, paddingRight: spacing.xs},
}));

export default ChecklistField;
