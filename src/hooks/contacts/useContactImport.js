import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import useAction from '~hooks/useAction';
import {useDevice} from '~providers/DeviceProvider';
import {useImportContactsMutation} from '~services/contactService';
import {formatCount} from '~utils/numberFormat';
import {showToast} from '~utils/toast';

/** Previews the CSV `file` that the user picks, or `initialFile`, and imports it. */
const useContactImport = initialFile => {
  const navigation = useNavigation();
  const {documentPicker, fileStore, crashReporter} = useDevice();
  const [file, setFile] = useState(initialFile);
  const [requestPreview, preview] = useImportContactsMutation();
  const [requestImport] = useImportContactsMutation();

  useEffect(() => {
    if (!file) {
      return undefined;
    }
    requestPreview({file, dryRun: true});
    // The file is the app's own copy of a client list, so it must not stay behind.
    return () => {
      fileStore.remove(file.path).catch(crashReporter.recordError);
    };
  }, [crashReporter, file, fileStore, requestPreview]);

  const [pickFile] = useAction(async () => {
    const {status, files} = await documentPicker.pickFiles({kind: 'csv'});
    if (status === 'picked') {
      setFile(files[0]);
    }
  });

  const [importFile, isImporting] = useAction(async () => {
    const {addedCount} = await requestImport({file, dryRun: false}).unwrap();
    showToast(`${formatCount(addedCount, 'contact')} added`);
    navigation.goBack();
  });

  return {
    file,
    pickFile,
    importFile,
    isImporting,
    preview: {
      data: preview.isSuccess ? preview.data : undefined,
      error: preview.error,
      refetch: () => requestPreview({file, dryRun: true}),
    },
  };
};

export default useContactImport;
