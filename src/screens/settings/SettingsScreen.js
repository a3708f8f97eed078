import Building from 'lucide-react-native/icons/building';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Files from 'lucide-react-native/icons/files';
import Mail from 'lucide-react-native/icons/mail';
import MailWarning from 'lucide-react-native/icons/mail-warning';
import Users from 'lucide-react-native/icons/users';
import {Group, ListRow, Screen, SectionHeader} from '~components';
import useCompany from '~hooks/useCompany';
import {joinDetails} from '~utils/textFormat';
import {formatTimeZone} from './timeZones';

const describePayRules = company =>
  joinDetails(
    company.overtimeDailyHours !== null &&
      `${company.overtimeDailyHours}h a day`,
    `${company.overtimeWeeklyHours}h a week`,
    company.payPeriodDays === 7 ? 'paid weekly' : 'paid every 2 weeks',
  );

const EMAIL_READY = {
  icon: Mail,
  iconTone: 'success',
  title: 'Email is set up',
  subtitle:
    'Quotes, invitations and job notices that a phone misses go out by email.',
};

const EMAIL_MISSING = {
  icon: MailWarning,
  iconTone: 'warning',
  title: 'Email is not set up',
  subtitle:
    'Installers get notices only while the app is open, and quotes go out through Share. Ask whoever runs your server to add email.',
};

const SettingsScreen = ({navigation}) => {
  const company = useCompany();

  return (
    <Screen title="Settings" subtitle={company.name}>
      <Group>
        <ListRow
          icon={Users}
          title="Employees"
          subtitle="Roles, hourly rates and access"
          hasChevron
          onPress={() => navigation.navigate('Employees')}
        />
        <ListRow
          icon={CalendarClock}
          title="Overtime and pay periods"
          subtitle={describePayRules(company)}
          subtitleLines={2}
          hasChevron
          onPress={() => navigation.navigate('PayRulesForm')}
        />
        <ListRow
          icon={Building}
          title="Company details"
          subtitle={joinDetails(
            formatTimeZone(company.timeZone),
            company.currency,
          )}
          hasChevron
          onPress={() => navigation.navigate('CompanyForm')}
        />
        <ListRow
          icon={Files}
          title="Document templates"
          subtitle="Sign-offs and agreements"
          hasChevron
          onPress={() => navigation.navigate('DocumentTemplates')}
        />
      </Group>
      <SectionHeader title="Email" />
      <Group>
        <ListRow
          subtitleLines={0}
          {...(company.isEmailConfigured ? EMAIL_READY : EMAIL_MISSING)}
        />
      </Group>
    </Screen>
  );
};

export default SettingsScreen;
