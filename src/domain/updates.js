import orderBy from 'lodash-es/orderBy';
import unionBy from 'lodash-es/unionBy';

export const MAX_PHOTO_COUNT = 10;
// A job holds this many of its latest updates.
export const RECENT_UPDATE_COUNT = 10;

/**
 * Returns an update's photos: `{id, file}` while they are in the outbox, and
 * afterwards the argument of `fetchCachedFile`.
 */
export const listPhotos = update =>
  update.localPhotos ??
  update.photoUrls.map(url => ({
    id: url.split('/').pop(),
    url,
    name: 'photo.jpg',
    type: 'image/jpeg',
  }));

// A work order's feed also holds the updates about its whole project.
const isInFeed = (update, {projectId, workOrderId}) =>
  update.projectId === projectId &&
  (!workOrderId || !update.workOrderId || update.workOrderId === workOrderId);

/** Lays queued updates over those of `feed` ({projectId, workOrderId?}), newest first. */
export const applyUpdateActions = (updates, actions, feed) => {
  const queuedUpdates = actions
    .filter(({payload}) => isInFeed(payload, feed))
    .map(({id, isAccepted, payload}) => ({
      ...payload,
      actionId: id,
      isUnsent: !isAccepted,
    }));
  return orderBy(
    unionBy(queuedUpdates, updates, 'id'),
    update => Date.parse(update.createdAt),
    'desc',
  );
};

/** Returns the params of the Updates and UpdateForm screens for a job. */
export const getJobFeed = ({project, workOrder}) => ({
  projectId: project.id,
  workOrderId: workOrder.id,
  subject: workOrder.title,
});
