import { apiRoutes, type RouteInput, type RouteName } from '@lidmark/domain';
import { useCallback } from 'react';
import type { SharedFile } from '../services/device/interfaces';
import { runAction } from '../utils/runAction';
import { useApi } from './useApi';
import { useServices } from './useAppRuntime';

type DownloadRouteName = {
  [Name in RouteName]: (typeof apiRoutes)[Name] extends {
    download: { contentType: SharedFile['mimeType'] };
  }
    ? Name
    : never;
}[RouteName];

type DownloadSharer = <Name extends DownloadRouteName>(
  name: Name,
  input: RouteInput<Name>,
  fileName: string,
) => Promise<boolean>;

/**
 * Returns a function that downloads a file and opens the share sheet once all of it has arrived.
 * A failure is shown as a toast and resolves to false.
 */
export function useShareDownload(): DownloadSharer {
  const callRoute = useApi();
  const { fileSharing } = useServices();
  return useCallback(
    (name, input, fileName) =>
      runAction(async () => {
        const bytes = (await callRoute(name, input)) as Uint8Array;
        const mimeType = apiRoutes[name].download.contentType;
        await fileSharing.shareFile({ name: fileName, mimeType, bytes });
      }),
    [callRoute, fileSharing],
  );
}
