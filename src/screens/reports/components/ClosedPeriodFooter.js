import Share from 'lucide-react-native/icons/share';
import {Button, Row} from '~components';
import useOverlay from '~hooks/useOverlay';
import useShareDownload from '~hooks/useShareDownload';
import {buildClosingDownload} from '~services/reportService';
import ReopenSheet from './ReopenSheet';

const ClosedPeriodFooter = ({period, hasLateChanges}) => {
  const openOverlay = useOverlay();
  const [shareFile, isExporting] = useShareDownload();
  const closing = period.closings.at(-1);
  const openReopenSheet = () => openOverlay(ReopenSheet, {period, closing});

  // The last closing's file lacks the late time, and may already have been paid.
  if (hasLateChanges) {
    return <Button label="Reopen" onPress={openReopenSheet} />;
  }
  return (
    <Row align="stretch" gap="md">
      <Button variant="secondary" label="Reopen" onPress={openReopenSheet} />
      <Button
        fill
        icon={Share}
        label={closing.number > 1 ? 'Export difference' : 'Export payroll'}
        isLoading={isExporting}
        onPress={() => shareFile(buildClosingDownload(period, closing))}
      />
    </Row>
  );
};

export default ClosedPeriodFooter;
