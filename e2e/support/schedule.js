async function listAssignments(company) {
  return (await company.admin.api.get('/assignments')).items;
}

async function listNoticeTexts(employee) {
  const {items} = await employee.api.get('/notifications');
  return items.map(notice => notice.text);
}

module.exports = {
  listAssignments,
  listNoticeTexts,
};
