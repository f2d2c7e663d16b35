import { useCallback, useEffect, useRef, useState } from 'react';

import type { ReportRow } from '@/domain/scan/types';
import { useAccountServices } from '@/services/account';
import { ApiError } from '@/services/api';
import { useServices } from '@/services/appServices';
import type { Photo, PhotoPickResult, PhotoSource } from '@/services/imagePicker';

import { useFormatter } from '../useFormatter';

export type ReadingProblem =
  'offline' | 'unavailable' | 'signedOut' | 'notVip' | 'rateLimited' | 'badPhoto' | 'nothingFound';

export type PickProblem =
  Exclude<PhotoPickResult['status'], 'picked' | 'cancelled'> | 'cameraClosed';

export type ReadingState =
  | { status: 'idle'; pickProblem?: PickProblem }
  | { status: 'reading'; photo: Photo }
  | { status: 'failed'; photo: Photo; problem: ReadingProblem }
  | { status: 'read'; photo: Photo; rows: ReportRow[] };

const PROBLEM_BY_STATUS: Partial<Record<number, ReadingProblem>> = {
  401: 'signedOut',
  403: 'notVip',
  413: 'badPhoto',
  415: 'badPhoto',
  422: 'badPhoto',
  429: 'rateLimited',
};

function getProblem(error: unknown): ReadingProblem | undefined {
  return error instanceof ApiError ? PROBLEM_BY_STATUS[error.status ?? 0] : undefined;
}

/** Returns a function that uploads a photo and resolves with its rows or the problem. */
function usePhotoReader() {
  const { api, networkStatus } = useServices();
  const { session, subscription } = useAccountServices();
  const { languageTag, countryCode } = useFormatter().locale;
  // The region, not the language, decides whether a report prints the day or the month first.
  const locale = `${languageTag.split('-')[0]}-${countryCode}`;

  return async function readPhoto(
    photo: Photo,
    signal: AbortSignal,
  ): Promise<ReportRow[] | ReadingProblem> {
    const requestRows = () =>
      session.runAuthenticated((token) => api.readReport(token, { photo, locale, signal }));
    try {
      const rows = await requestRows().catch(async (error: unknown) => {
        if (getProblem(error) !== 'notVip') {
          throw error;
        }
        // The server may not have heard of the purchase yet.
        await subscription.refresh();
        return requestRows();
      });
      return rows.length > 0 ? rows : 'nothingFound';
    } catch (error) {
      return getProblem(error) ?? ((await networkStatus.isOnline()) ? 'unavailable' : 'offline');
    }
  };
}

/** Picks a photo and has it read. The photo is deleted once it is replaced, dropped or left. */
export function useReportReading() {
  const { imagePicker, crashReporter } = useServices();
  const readPhoto = usePhotoReader();
  const [state, setState] = useState<ReadingState>({ status: 'idle' });
  const abortController = useRef<AbortController>(null);
  const isMounted = useRef(false);
  const currentPhoto = state.status === 'idle' ? null : state.photo;

  const deletePhoto = useCallback(
    (photo: Photo) => void imagePicker.deletePhoto(photo).catch(crashReporter.reportError),
    [imagePicker, crashReporter],
  );

  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
      abortController.current?.abort();
    };
  }, []);
  useEffect(() => {
    if (currentPhoto) {
      return () => deletePhoto(currentPhoto);
    }
  }, [currentPhoto, deletePhoto]);

  async function startReading(photo: Photo): Promise<void> {
    abortController.current?.abort();
    const controller = (abortController.current = new AbortController());
    setState({ status: 'reading', photo });
    const outcome = await readPhoto(photo, controller.signal);
    if (!controller.signal.aborted) {
      setState(
        Array.isArray(outcome)
          ? { status: 'read', photo, rows: outcome }
          : { status: 'failed', photo, problem: outcome },
      );
    }
  }

  async function pickAndRead(source: PhotoSource): Promise<void> {
    const result = await imagePicker.pickPhoto(source).catch(() => ({ status: 'failed' }) as const);
    if (result.status === 'picked') {
      // The picker re-encodes after it has closed, and the user can leave meanwhile.
      if (isMounted.current) {
        await startReading(result.photo);
      } else {
        deletePhoto(result.photo);
      }
    } else if (result.status !== 'cancelled') {
      setState({ status: 'idle', pickProblem: result.status });
    } else if (source === 'camera') {
      // iOS reports no denied permission: it opens a dark camera, which the user then closes.
      setState({ status: 'idle', pickProblem: 'cameraClosed' });
    }
  }

  return {
    state,
    pickAndRead,
    retryReading: () => void (currentPhoto && startReading(currentPhoto)),
    cancelReading(): void {
      abortController.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
