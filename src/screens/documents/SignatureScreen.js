import Check from 'lucide-react-native/icons/check';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileLock from 'lucide-react-native/icons/file-lock';
import {EmptyState, FormScreen, Screen, TextField} from '~components';
import {canSign} from '~domain/documents';
import useSignatureForm from '~hooks/documents/useSignatureForm';
import DocumentText from './components/DocumentText';
import SignatureField from './components/SignatureField';

const describeUnsignable = ({signature}) =>
  signature
    ? {
        icon: FileCheck,
        tone: 'success',
        title: 'Already signed',
        message: `${signature.signerName} has signed this document.`,
      }
    : {
        icon: FileLock,
        title: 'Not ready to sign',
        message: 'The office needs to send this document for signature first.',
      };

const SignatureScreen = ({navigation, route}) => {
  const {documentId} = route.params;
  const {form, query, document} = useSignatureForm(documentId);
  const header = {
    title: document?.title ?? 'Signature',
    subtitle: document?.projectName,
  };

  if (document && !canSign(document)) {
    return (
      <Screen {...header}>
        <EmptyState
          {...describeUnsignable(document)}
          action={{
            label: 'View document',
            onPress: () => navigation.replace('DocumentDetail', {documentId}),
          }}
        />
      </Screen>
    );
  }
  return (
    <FormScreen
      {...header}
      form={form}
      query={query}
      skeleton="cards"
      saveLabel="Save signature"
      saveIcon={Check}
      successMessage="Signature saved">
      <DocumentText document={document} />
      <TextField
        name="signerName"
        label="Your name"
        type="name"
        required="Enter your full name."
      />
      <SignatureField name="strokes" />
    </FormScreen>
  );
};

export default SignatureScreen;
