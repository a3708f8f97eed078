import differenceBy from 'lodash-es/differenceBy';
import noop from 'lodash-es/noop';
import sortBy from 'lodash-es/sortBy';
import uniqBy from 'lodash-es/uniqBy';
import {useEffect, useMemo, useRef} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {hasEnded} from '~domain/jobs';
import {listPhotos} from '~domain/updates';
import {selectJobs, selectJobsLoadedAt} from '~redux/slices/jobsSlice';
import {fetchCachedFile, removeCachedFile} from '~redux/thunks/files';
import {toCachedFile} from '~services/workOrderService';

// Attachments and the next jobs' files come first, in case the signal does not last.
const listFiles = jobs => {
  const sortedJobs = sortBy(jobs, job => hasEnded(job, Date.now()));
  return uniqBy(
    [
      ...sortedJobs.flatMap(job => job.attachments).map(toCachedFile),
      ...sortedJobs.flatMap(job => job.updates).flatMap(listPhotos),
    ],
    'id',
  );
};

/** Keeps a copy of each stored job's attachments and photos, and of no earlier job's. */
const useAttachmentDownloads = () => {
  const dispatch = useDispatch();
  const jobs = useSelector(selectJobs);
  const loadedAt = useSelector(selectJobsLoadedAt);
  const files = useMemo(() => listFiles(jobs), [jobs]);
  const previousFilesRef = useRef(files);

  // Each load of the jobs proves a connection, and retries failed downloads.
  useEffect(() => {
    let isCurrent = true;
    const downloadFiles = async () => {
      for (const file of files) {
        if (isCurrent) {
          await dispatch(fetchCachedFile(file)).catch(noop);
        }
      }
    };
    if (loadedAt) {
      downloadFiles();
    }
    return () => {
      isCurrent = false;
    };
  }, [dispatch, files, loadedAt]);

  useEffect(() => {
    differenceBy(previousFilesRef.current, files, 'id').forEach(file =>
      dispatch(removeCachedFile(file)).catch(noop),
    );
    previousFilesRef.current = files;
  }, [dispatch, files]);
};

export default useAttachmentDownloads;
