import {useMemo} from 'react';
import {
  DecimalField,
  FieldRow,
  FormScreen,
  SectionHeader,
  SelectField,
  TextField,
} from '~components';
import useCompany from '~hooks/useCompany';
import useSaveForm from '~hooks/useSaveForm';
import {useUpdateCompanyMutation} from '~services/companyService';
import {convertPercentToRate, convertRateToPercent} from '~utils/decimal';
import {listTimeZoneOptions} from './timeZones';

const toFormValues = company => ({
  name: company.name,
  address: company.address,
  phone: company.phone,
  email: company.email,
  timeZone: company.timeZone,
  currency: company.currency,
  taxPercent: convertRateToPercent(company.defaultTaxRate),
  quoteTerms: company.quoteTerms,
});

const validateCurrency = code =>
  /^[a-z]{3}$/i.test(code.trim()) ? undefined : 'Use a code like USD or EUR.';

const CompanyFormScreen = () => {
  const company = useCompany();
  const [updateCompany] = useUpdateCompanyMutation();
  const timeZoneOptions = useMemo(
    () => listTimeZoneOptions(company.timeZone),
    [company.timeZone],
  );
  const form = useSaveForm({
    record: company,
    toFormValues,
    fieldNames: {defaultTaxRate: 'taxPercent'},
    onSave: ({taxPercent, currency, ...values}, {version}) =>
      updateCompany({
        ...values,
        version,
        currency: currency.toUpperCase(),
        defaultTaxRate: convertPercentToRate(taxPercent),
      }).unwrap(),
  });

  return (
    <FormScreen
      title="Company details"
      subtitle="Shown on quotes and documents"
      form={form}
      successMessage="Company details saved">
      <TextField name="name" label="Name" type="name" required />
      <TextField name="address" label="Address" multiline />
      <TextField name="phone" label="Phone" type="phone" />
      <TextField
        name="email"
        label="Email"
        type="email"
        hint="Clients’ replies to your emails go here."
      />
      <SelectField
        name="timeZone"
        label="Time zone"
        options={timeZoneOptions}
        hint="Every day, job time and report uses this zone."
      />
      <SectionHeader title="Quotes" />
      <FieldRow>
        <TextField
          name="currency"
          label="Currency"
          type="code"
          autoCapitalize="characters"
          required
          validate={validateCurrency}
        />
        <DecimalField
          name="taxPercent"
          label="Default tax rate"
          suffix="%"
          decimalPlaces={3}
          max={100}
          required
        />
      </FieldRow>
      <TextField
        name="quoteTerms"
        label="Quote terms"
        multiline
        hint="New quotes start with these terms."
      />
    </FormScreen>
  );
};

export default CompanyFormScreen;
