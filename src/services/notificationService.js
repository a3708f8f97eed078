import {api, definePagedQuery} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const notificationApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['NotificationList']} */
    listNotifications: builder.infiniteQuery(
      definePagedQuery({
        query: () => ({url: '/notifications'}),
        providesTags: ['notifications'],
      }),
    ),
    markNotificationsRead: builder.mutation({
      query: data => ({
        method: 'POST',
        url: '/notifications/read',
        data,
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
