import {skipToken} from '@reduxjs/toolkit/query';
import {DateField, FormScreen, SelectField, TextField} from '~components';
import ContactPicker from '~components/contacts/ContactPicker';
import {PROJECT_PICKER} from '~components/projects/projectPicker';
import useProjectForm from '~hooks/projects/useProjectForm';
import useFormat from '~hooks/useFormat';
import {useGetProjectQuery} from '~services/projectService';
import {useListContactQuotesQuery} from '~services/quoteService';
import {formatCount} from '~utils/numberFormat';
import {joinDetails} from '~utils/textFormat';

/** Shown only when the client has an accepted quote with no project. */
const QuoteField = ({contactId, disabled}) => {
  const {formatMoney} = useFormat();
  const quotes =
    useListContactQuotesQuery(contactId || skipToken).currentData?.items ?? [];
  const options = quotes
    .filter(quote => quote.status === 'accepted' && !quote.projectId)
    .map(quote => ({
      value: quote.id,
      label: joinDetails(quote.number, formatMoney(quote.total)),
      subtitle: quote.description,
    }));

  return (
    options.length > 0 && (
      <SelectField
        isClearable
        name="quoteId"
        label="Accepted quote"
        placeholder="No quote"
        options={options}
        disabled={disabled}
      />
    )
  );
};

const CopyFields = ({sourceId, disabled}) => {
  const source = useGetProjectQuery(sourceId || skipToken).currentData;

  return (
    <>
      <SelectField
        isClearable
        name="sourceId"
        label="Start from an earlier project"
        placeholder="No, start empty"
        picker={PROJECT_PICKER}
        disabled={disabled}
        selectedLabel={source?.name}
        hint={
          source
            ? `Copies ${formatCount(
                source.phases.length,
                'phase',
              )} and ${formatCount(
                source.workOrderCount,
                'work order',
              )}, with their checklists.`
            : 'Copies its phases, work orders and checklists.'
        }
      />
      {Boolean(sourceId) && (
        <DateField
          name="startDate"
          label="Start date"
          disabled={disabled}
          hint="Every copied date moves with it."
        />
      )}
    </>
  );
};

/** Edits the project `projectId`, or creates one, optionally for `contactId` or as a copy of `sourceId`. */
const ProjectFormScreen = ({navigation, route: {params = {}}}) => {
  const {projectId} = params;
  const query = useGetProjectQuery(projectId ?? skipToken);
  const form = useProjectForm(query.data, params);
  const [contactId, sourceId] = form.watch(['contactId', 'sourceId']);
  const hasQuote = Boolean(query.data?.quoteId);

  const modeProps = projectId
    ? {title: 'Edit project', successMessage: 'Project saved', query}
    : {
        title: 'New project',
        saveLabel: 'Create project',
        successMessage: 'Project created',
        onSaved: ({id}) => navigation.replace('ProjectDetail', {projectId: id}),
      };

  return (
    <FormScreen form={form} {...modeProps}>
      <TextField name="name" label="Project name" required />
      <ContactPicker
        required="Choose a client."
        disabled={hasQuote}
        hint={hasQuote && 'A project that came from a quote keeps its client.'}
        onChange={() => form.setValue('quoteId', '')}
      />
      {!projectId && (
        <QuoteField contactId={contactId} disabled={form.mayBeCreated} />
      )}
      {!projectId && (
        <CopyFields sourceId={sourceId} disabled={form.mayBeCreated} />
      )}
    </FormScreen>
  );
};

export default ProjectFormScreen;
