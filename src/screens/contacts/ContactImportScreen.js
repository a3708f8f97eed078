import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import {Button, EmptyState, HeaderButton, Screen} from '~components';
import useContactImport from '~hooks/contacts/useContactImport';
import {getErrorMessage} from '~utils/errorMessages';
import {formatCount} from '~utils/numberFormat';
import ImportPreview from './components/ImportPreview';

/** Returns why the server refused the whole file, or undefined for a failure that a retry can fix. */
const describeRefusal = error => {
  const {code, limit} = error?.errors?.[0] ?? {};
  switch (code) {
    case undefined:
      return undefined;
    case 'too_large':
      return 'It is larger than 10 MB. Split it into smaller files.';
    case 'too_many':
      return `It has more than ${formatCount(
        limit,
        'row',
      )}. Split it into smaller files.`;
    case 'csv_unclosed_quote':
      return `Line ${error.lineNumber} has a quotation mark (") that isn’t closed at the end of its cell. Remove it, then choose the file again.`;
    default:
      return getErrorMessage(error);
  }
};

const ContactImportScreen = ({route}) => {
  const {file, pickFile, preview, importFile, isImporting} = useContactImport(
    route.params?.file,
  );
  // The address book hands over a file that the user never sees.
  const isPickedFile = !route.params?.file;
  const refusal = describeRefusal(preview.error);
  const screenProps = {title: 'Import contacts', subtitle: file?.name};

  const renderFooter = ({addedCount}) => (
    <Button
      label={
        addedCount > 0
          ? `Add ${formatCount(addedCount, 'contact')}`
          : 'Nothing new to add'
      }
      disabled={addedCount === 0}
      isLoading={isImporting}
      onPress={importFile}
    />
  );

  if (!file) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={FileUp}
          title="Bring your client list"
          message="Choose a CSV file from Google, Outlook, Jobber, QuickBooks, Xero or a spreadsheet. You see what will be added before anything is saved."
          action={{label: 'Choose a file', onPress: pickFile}}
        />
      </Screen>
    );
  }
  if (refusal) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={FileX}
          tone="danger"
          title="This file can’t be imported"
          message={refusal}
          action={{label: 'Choose another file', onPress: pickFile}}
        />
      </Screen>
    );
  }
  return (
    <Screen
      {...screenProps}
      query={preview}
      skeleton="rows"
      isScrollable={false}
      actions={
        isPickedFile && (
          <HeaderButton
            icon={FileUp}
            label="Choose another file"
            onPress={pickFile}
          />
        )
      }
      footer={renderFooter}>
      {report => <ImportPreview report={report} hasRowNumbers={isPickedFile} />}
    </Screen>
  );
};

export default ContactImportScreen;
