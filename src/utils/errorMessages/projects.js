export default {
  file_empty: 'This file is empty.',
  file_too_large: 'This file is over 25 MB.',
  project_archived: 'This project is archived. Restore it first.',
  project_has_quote: 'A project that came from a quote keeps its client.',
};
