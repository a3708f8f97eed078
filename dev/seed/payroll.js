const MAX_PAGE_SIZE = 200;

async function approveAndClose(api, dates) {
  await api.post('/time-entries/approve-unflagged', dates);
  const {items} = await api.get('/time-entries', {
    ...dates,
    limit: MAX_PAGE_SIZE,
  });
  for (const entry of items.filter(({status}) => status === 'submitted')) {
    await api.post(`/time-entries/${entry.id}/approve`);
  }
  return api.create('/pay-period-closings', dates);
}

/** Closes every week with time before the last one, which is left to review. */
module.exports = async function seedPayroll(context) {
  const {employees, getDate, getInstant, getMondayOffset} = context;
  const {api} = employees.admin;
  const getWeek = weekOffset => ({
    from: getDate(getMondayOffset(weekOffset)),
    to: getDate(getMondayOffset(weekOffset) + 6),
  });

  const {closings} = await approveAndClose(api, getWeek(-2));
  const {items} = await api.get('/time-entries', {limit: 1});
  const firstStart = items[0].start;
  for (
    let weekOffset = -3;
    getInstant(getMondayOffset(weekOffset + 1), '00:00') > firstStart;
    weekOffset -= 1
  ) {
    await approveAndClose(api, getWeek(weekOffset));
  }

  const sundayOffset = getMondayOffset(-2) + 6;
  await employees.sam.api.create('/time-entries', {
    activity: 'workshop',
    start: getInstant(sundayOffset, '09:00'),
    end: getInstant(sundayOffset, '11:30'),
    note: 'Loaded the van for Monday',
    isOffline: true,
  });
  await api.post(`/pay-period-closings/${closings[0].id}/reopen`, {
    reason: 'Sam’s phone synced after closing',
  });
  await approveAndClose(api, getWeek(-2));
};
