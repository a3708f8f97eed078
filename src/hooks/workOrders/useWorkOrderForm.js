import {formatCoordinates, parseCoordinates} from '~domain/coordinates';
import {combineDateAndTime} from '~domain/localDate';
import {getNextWorkDate} from '~domain/projects';
import useCompany from '~hooks/useCompany';
import usePickedFiles from '~hooks/usePickedFiles';
import useSaveForm from '~hooks/useSaveForm';
import useToday from '~hooks/useToday';
import {
  useCreateWorkOrderMutation,
  useDeleteAttachmentMutation,
  useUpdateWorkOrderMutation,
} from '~services/workOrderService';
import {useQueueUploads} from './useAttachmentUploads';

const buildDraft = (project, today, timeZone) => {
  const date = getNextWorkDate(project.phases, today);
  return {
    title: '',
    instructions: '',
    ...project.defaultSite,
    plannedStart: combineDateAndTime(date, '08:00', timeZone),
    plannedEnd: combineDateAndTime(date, '16:00', timeZone),
    estimatedHours: 8,
    checklist: [],
  };
};

const toFormValues = workOrder => ({
  title: workOrder.title,
  instructions: workOrder.instructions,
  address: workOrder.address,
  coordinates: formatCoordinates(workOrder),
  plannedStart: workOrder.plannedStart,
  plannedEnd: workOrder.plannedEnd,
  estimatedHours: String(workOrder.estimatedHours),
  checklist: workOrder.checklist.map(({id, text}) => ({id, text})),
  // Only the changes, so that a file attached by someone else meanwhile stays.
  addedFiles: [],
  removedAttachmentIds: [],
});

const toRequestBody = ({
  coordinates,
  addedFiles,
  removedAttachmentIds,
  ...values
}) => ({
  ...values,
  ...(parseCoordinates(coordinates) ?? {lat: null, lng: null}),
  estimatedHours: Number(values.estimatedHours),
  checklist: values.checklist
    .map(({id, text}) => ({id, text: text.trim()}))
    .filter(({text}) => text),
});

/** The form that edits `workOrder`, or adds one to `project`. */
const useWorkOrderForm = ({project, workOrder}) => {
  const {timeZone} = useCompany();
  const today = useToday();
  const queueUploads = useQueueUploads();
  const [createWorkOrder] = useCreateWorkOrderMutation();
  const [updateWorkOrder] = useUpdateWorkOrderMutation();
  const [deleteAttachment] = useDeleteAttachmentMutation();
  const queueFiles = usePickedFiles(() => form.getValues('addedFiles'));

  const form = useSaveForm({
    record: workOrder,
    toFormValues: record =>
      toFormValues(record ?? buildDraft(project, today, timeZone)),
    onCreate: (values, id) =>
      createWorkOrder({
        ...toRequestBody(values),
        id,
        projectId: project.id,
      }).unwrap(),
    onSave: (values, target) =>
      updateWorkOrder({...toRequestBody(values), ...target}).unwrap(),
    afterSave: async ({id}, values) => {
      await Promise.all(
        values.removedAttachmentIds.map(attachmentId =>
          deleteAttachment(attachmentId).unwrap(),
        ),
      );
      await queueFiles(() => queueUploads(id, values.addedFiles));
    },
  });

  return form;
};

export default useWorkOrderForm;
