import type { EventResponse } from '@arts-events/domain/api';
import { type BaseQueryFn, createApi } from '@reduxjs/toolkit/query/react';
import { type ApiRequest, type Failure, failureOf } from '../api/client';
import { callApi } from './call-api';

const baseQuery: BaseQueryFn<ApiRequest, unknown, Failure> = async (call, { dispatch }) => {
  try {
    return { data: await dispatch<Promise<unknown>>(callApi<unknown>(call)) };
  } catch (error) {
    return { error: failureOf(error) };
  }
};

/** What one screen asks of the server and the phone does not keep. Features inject their own. */
export const remoteApi = createApi({
  reducerPath: 'remote',
  baseQuery,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: true,
  endpoints: (build) => ({
    event: build.query<EventResponse, string>({
      query: (id) => ({ path: `/events/${encodeURIComponent(id)}` }),
    }),
  }),
});
