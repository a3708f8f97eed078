export default {
  contact_archived: 'This contact is archived. An admin can restore it.',
  csv_no_header:
    'This file has no header row that names a column “Name”, “First name” or “Company”. Add one above the contacts.',
  csv_not_text:
    'This isn’t a CSV file, or its text is damaged. In your spreadsheet, save it as “CSV UTF-8”, then choose that file.',
};
