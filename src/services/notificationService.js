import {api, definePagedQuery} from './api';

export const notificationApi = api.injectEndpoints({
  endpoints: builder => ({
    listNotifications: builder.infiniteQuery(
      definePagedQuery({
        query: () => ({url: '/notifications'}),
        providesTags: ['notifications'],
      }),
    ),
    markNotificationsRead: builder.mutation({
      query: throughSequence => ({
        method: 'POST',
        url: '/notifications/read',
        data: {throughSequence},
      }),
      invalidatesTags: ['notifications'],
    }),
  }),
});

export const savePushToken = (http, pushToken) =>
  http.request({method: 'PUT', url: '/me/push-token', data: {pushToken}});

export const {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} = notificationApi;
