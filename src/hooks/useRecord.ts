import { findResolvedRecord } from '@lidmark/domain';
import { fromByteArray } from 'base64-js';
import { useMemo } from 'react';
import { useRouteQuery } from './useApi';
import { useServices } from './useAppRuntime';
import { useRows } from './useRows';
import { useSite } from './useSession';

/** A record with its corrections, from the replica or else from the server. */
export function useRecord(recordId: string) {
  const records = useRows('records');
  const replicaRecord = useMemo(
    () => findResolvedRecord([...records.values()], recordId),
    [records, recordId],
  );
  const { data, error, refetch } = useRouteQuery(
    'getRecord',
    { params: { id: recordId }, query: { siteId: useSite().id } },
    { enabled: !replicaRecord },
  );
  return {
    data: replicaRecord ?? (data && findResolvedRecord(data.records, recordId)),
    isInReplica: replicaRecord !== undefined,
    error,
    refetch,
  };
}

/** A URI for an Image component: the device's file until the upload, then the server's copy. */
export function usePhotoUri(photoId: string) {
  const { photoFiles } = useServices();
  const fileUri = photoFiles.getPhotoUri(photoId);
  const { data, error, refetch } = useRouteQuery(
    'getPhoto',
    { params: { id: photoId } },
    { enabled: fileUri === null },
  );
  const dataUri = useMemo(() => data && `data:image/jpeg;base64,${fromByteArray(data)}`, [data]);
  return { uri: fileUri ?? dataUri, error, refetch };
}
