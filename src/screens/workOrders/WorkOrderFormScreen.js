import {useNavigation} from '@react-navigation/native';
import {skipToken} from '@reduxjs/toolkit/query';
import {useState} from 'react';
import {
  DateTimeField,
  DecimalField,
  FormScreen,
  Screen,
  TextField,
} from '~components';
import {addSeconds, countSecondsBetween} from '~domain/localDate';
import useCrewShiftOffer from '~hooks/workOrders/useCrewShiftOffer';
import useWorkOrderForm from '~hooks/workOrders/useWorkOrderForm';
import {useGetProjectQuery} from '~services/projectService';
import {useGetWorkOrderQuery} from '~services/workOrderService';
import {getErrorMessage} from '~utils/errorMessages';
import AttachmentsField from './components/AttachmentsField';
import ChecklistField from './components/ChecklistField';
import SiteFields from './components/SiteFields';

const MAX_ESTIMATED_HOURS = 99999;

const validateEnd = (plannedEnd, {plannedStart}) =>
  countSecondsBetween(plannedStart, plannedEnd) <= 0 &&
  getErrorMessage({code: 'before_start'});

const WorkOrderForm = ({title, project, workOrder}) => {
  const navigation = useNavigation();
  const form = useWorkOrderForm({project, workOrder});
  const [plannedStart, plannedEnd] = form.watch(['plannedStart', 'plannedEnd']);
  const [previousStart] = useState(plannedStart);
  const offerCrewShift = useCrewShiftOffer(workOrder?.id);

  const leaveForm = async saved => {
    if (workOrder) {
      await offerCrewShift(previousStart, saved.plannedStart);
      navigation.goBack();
    } else {
      navigation.replace('WorkOrderDetail', {workOrderId: saved.id});
    }
  };

  const keepDuration = newStart =>
    form.setValue(
      'plannedEnd',
      addSeconds(newStart, countSecondsBetween(plannedStart, plannedEnd)),
      {shouldDirty: true},
    );

  return (
    <FormScreen
      title={title}
      subtitle={workOrder?.projectName ?? project.name}
      form={form}
      successMessage="Work order saved"
      onSaved={leaveForm}>
      <TextField name="title" label="Title" required />
      <TextField name="instructions" label="Instructions" multiline />
      <DateTimeField
        name="plannedStart"
        label="Planned start"
        onChange={keepDuration}
      />
      <DateTimeField
        name="plannedEnd"
        label="Planned end"
        validate={validateEnd}
      />
      <DecimalField
        name="estimatedHours"
        label="Estimated hours"
        hint="For the whole crew together."
        required="Enter the estimated hours."
        max={MAX_ESTIMATED_HOURS}
        suffix="hours"
      />
      <SiteFields isNew={!workOrder} />
      <ChecklistField />
      <AttachmentsField attachments={workOrder?.attachments} />
    </FormScreen>
  );
};

/** Edits the work order `workOrderId`, or adds one to the project `projectId`, whose site and plan give the defaults. */
const WorkOrderFormScreen = ({route}) => {
  const {projectId, workOrderId} = route.params;
  const workOrderQuery = useGetWorkOrderQuery(workOrderId ?? skipToken);
  const projectQuery = useGetProjectQuery(workOrderId ? skipToken : projectId);
  const query = workOrderId ? workOrderQuery : projectQuery;
  const title = workOrderId ? 'Edit work order' : 'New work order';

  if (!query.data) {
    return <Screen title={title} query={query} />;
  }
  return (
    <WorkOrderForm
      title={title}
      project={projectQuery.data}
      workOrder={workOrderQuery.data}
    />
  );
};

export default WorkOrderFormScreen;
