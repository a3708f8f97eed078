import MapPinCheck from 'lucide-react-native/icons/map-pin-check';
import Play from 'lucide-react-native/icons/play';
import {Button, Card, FadeIn, IconCircle, Row, Stack, Text} from '~components';
import useTimer from '~hooks/time/useTimer';

const SitePromptCard = ({job, onDismiss}) => {
  const {startJob} = useTimer();

  return (
    <FadeIn aria-live="polite">
      <Card gap="md">
        <Row gap="md">
          <IconCircle icon={MapPinCheck} tone="success" size={40} />
          <Stack fill gap="none">
            <Text variant="subheading">You’re at the site. Start time?</Text>
            <Text variant="caption" numberOfLines={2}>
              {job.workOrder.title}
            </Text>
          </Stack>
        </Row>
        <Row align="stretch">
          <Button
            fill
            isCompact
            variant="secondary"
            label="Not now"
            onPress={onDismiss}
          />
          <Button
            fill
            isCompact
            variant="accent"
            icon={Play}
            label="Start"
            onPress={() => startJob(job)}
          />
        </Row>
      </Card>
    </FadeIn>
  );
};

export default SitePromptCard;
