import FileDiff from 'lucide-react-native/icons/file-diff';
import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import ListIcon from 'lucide-react-native/icons/list';
import LoaderCircle from 'lucide-react-native/icons/loader-circle';
import Share from 'lucide-react-native/icons/share';
import {HeaderButton} from '~components';
import useActionMenu from '~hooks/useActionMenu';
import useFormat from '~hooks/useFormat';
import useShareDownload from '~hooks/useShareDownload';
import {
  buildClosingDownload,
  buildEntriesDownload,
  buildReportDownload,
} from '~services/reportService';

const ExportButton = ({dates, payPeriod}) => {
  const {formatDateRange} = useFormat();
  const openActionMenu = useActionMenu();
  const [shareFile, isExporting] = useShareDownload();
  const closings = payPeriod?.closings ?? [];
  const hasDifference = payPeriod?.status === 'closed' && closings.length > 1;
  const isPartlyPaid = hasDifference || payPeriod?.status === 'reopened';

  const openMenu = () =>
    openActionMenu({
      title: 'Export as CSV',
      subtitle: formatDateRange(dates.from, dates.to, {hasYear: true}),
      actions: [
        hasDifference && {
          label: 'Difference to pay',
          description: 'Only what changed since the closing before',
          icon: FileDiff,
          onPress: () =>
            shareFile(buildClosingDownload(dates, closings.at(-1))),
        },
        {
          label: 'Report',
          description: isPartlyPaid
            ? 'The whole period, including what you already paid'
            : 'One row for each employee',
          icon: FileSpreadsheet,
          onPress: () => shareFile(buildReportDownload(dates)),
        },
        {
          label: 'Time entries',
          description: 'One row for each entry and day',
          icon: ListIcon,
          onPress: () => shareFile(buildEntriesDownload(dates)),
        },
      ],
    });

  return (
    <HeaderButton
      icon={isExporting ? LoaderCircle : Share}
      label={isExporting ? 'Exporting' : 'Export'}
      disabled={isExporting}
      onPress={openMenu}
    />
  );
};

export default ExportButton;
