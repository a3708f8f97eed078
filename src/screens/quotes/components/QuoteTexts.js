import {
  Card,
  FormSheet,
  SectionHeader,
  Stack,
  Text,
  TextField,
} from '~components';
import useOverlay from '~hooks/useOverlay';
import useSaveForm from '~hooks/useSaveForm';
import {useUpdateQuoteMutation} from '~services/quoteService';

const TextsSheet = ({quote}) => {
  const [updateQuote] = useUpdateQuoteMutation();
  const form = useSaveForm({
    record: quote,
    toFormValues: ({notes, terms}) => ({notes, terms}),
    onSave: (values, target) => updateQuote({...target, ...values}).unwrap(),
  });

  return (
    <FormSheet
      title="Notes and terms"
      subtitle="Both are printed on the quote."
      form={form}>
      <TextField name="notes" label="Notes" multiline />
      <TextField name="terms" label="Terms" multiline />
    </FormSheet>
  );
};

const QuoteTexts = ({quote}) => {
  const openOverlay = useOverlay();
  const isDraft = quote.status === 'draft';
  const texts = Object.entries({Notes: quote.notes, Terms: quote.terms}).filter(
    ([, text]) => text,
  );
  const hasTexts = texts.length > 0;

  if (!isDraft && !hasTexts) {
    return null;
  }
  return (
    <>
      <SectionHeader
        title="Notes and terms"
        action={
          isDraft && {
            label: hasTexts ? 'Edit' : 'Add',
            onPress: () => openOverlay(TextsSheet, {quote}),
          }
        }
      />
      {hasTexts && (
        <Card gap="md">
          {texts.map(([label, text]) => (
            <Stack key={label} gap="none">
              <Text variant="label">{label}</Text>
              <Text variant="caption">{text}</Text>
            </Stack>
          ))}
        </Card>
      )}
    </>
  );
};

export default QuoteTexts;
