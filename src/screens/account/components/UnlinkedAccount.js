import {View} from 'react-native';
import {Stack, Text} from '~components';
import {createStyles} from '~theme';

/** Tells an account with no employee record what its admin needs to link it. */
const UnlinkedAccount = ({account}) => {
  const styles = useStyles();
  const details = [
    {label: 'Signed in as', value: account.email},
    {label: 'Your sign-in id', value: account.authSubject},
  ];

  return (
    <Stack>
      <Text role="heading" variant="title" color="onHeader">
        Account not linked to a company.
      </Text>
      <Text color="onHeaderSecondary">
        Ask your admin to add you as an employee with this sign-in id, then
        check again.
      </Text>
      <Stack style={styles.details}>
        {details
          .filter(({value}) => value)
          .map(({label, value}) => (
            <View key={label}>
              <Text variant="caption" color="onHeaderSecondary">
                {label}
              </Text>
              <Text selectable variant="subheading" color="onHeader">
                {value}
              </Text>
            </View>
          ))}
      </Stack>
    </Stack>
  );
};

const useStyles = createStyles(({colors, radii, sizes, spacing}) => ({
  details: {
    marginTop: spacing.sm,
    padding: sizes.cardPadding,
    borderRadius: radii.card,
    backgroundColor: colors.headerFill,
  },
}));

export default UnlinkedAccount;
