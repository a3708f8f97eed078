import Lock from 'lucide-react-native/icons/lock';
import {View} from 'react-native';
import {SvgXml} from 'react-native-svg';
import {Card, IconText, Stack, Text} from '~components';
import useFormat from '~hooks/useFormat';
import {createStyles, useTheme} from '~theme';

const SignatureCard = ({signature}) => {
  const styles = useStyles();
  const {colors} = useTheme();
  const {formatDateTime} = useFormat();
  const {signerName, signedAt, capturedByName, strokesSvg} = signature;

  return (
    <Card gap="md">
      {strokesSvg && (
        <View
          accessible
          role="img"
          aria-label={`${signerName}’s signature`}
          style={styles.paper}>
          <SvgXml
            xml={strokesSvg}
            override={{
              width: '100%',
              height: '100%',
              fill: 'none',
              stroke: colors.ink,
            }}
          />
        </View>
      )}
      <Stack gap="none">
        <Text variant="subheading">Signed by {signerName}</Text>
        <Text variant="caption">
          {formatDateTime(signedAt)} · Collected by {capturedByName}
        </Text>
      </Stack>
      <IconText icon={Lock}>A signed document can’t be changed.</IconText>
    </Card>
  );
};

const useStyles = createStyles(({colors, radii, spacing}) => ({
  paper: {
    height: 120,
    padding: spacing.md,
    borderRadius: radii.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.paper,
  },
}));

export default SignatureCard;
