import {api} from './api';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

export const REPORT_TOPICS = [
  'assignments',
  'company',
  'employees',
  'payPeriods',
  'timeEntries',
];

const reportApi = api.injectEndpoints({
  endpoints: builder => ({
    /** @returns {Schemas['Report']} */
    getReport: builder.query({
      query: dates => ({url: '/reports', params: dates}),
      providesTags: REPORT_TOPICS,
    }),
    /** @returns {Schemas['OvertimeReport']} */
    getOvertimeReport: builder.query({
      query: dates => ({url: '/reports/overtime', params: dates}),
      providesTags: REPORT_TOPICS,
    }),
    /** @returns {Schemas['ProjectReport']} */
    getProjectReport: builder.query({
      query: dates => ({url: '/reports/projects', params: dates}),
      providesTags: [...REPORT_TOPICS, 'projects', 'workOrders'],
    }),
    /** @returns {Schemas['EmployeeReport']} */
    getEmployeeReport: builder.query({
      query: ({employeeId, ...dates}) => ({
        url: `/reports/employees/${encodeURIComponent(employeeId)}`,
        params: dates,
      }),
      providesTags: [...REPORT_TOPICS, 'timeOff'],
    }),
  }),
});

export const {
  useGetEmployeeReportQuery,
  useGetOvertimeReportQuery,
  useGetProjectReportQuery,
  useGetReportQuery,
} = reportApi;

const describeCsv = (name, {from, to}) => ({
  name: `${name}-${from}-to-${to}.csv`,
  type: 'text/csv',
});

/** @param {Schemas['PeriodDates']} dates */
export const buildReportDownload = dates => ({
  url: '/reports/export',
  params: dates,
  ...describeCsv('report', dates),
});

export const buildEntriesDownload = dates => ({
  url: '/reports/entries/export',
  params: dates,
  ...describeCsv('time-entries', dates),
});

export const buildClosingDownload = (dates, {id, number}) => ({
  url: `/pay-period-closings/${id}/export`,
  ...describeCsv(
    number === 1 ? 'payroll' : `payroll-difference-${number - 1}`,
    dates,
  ),
});
