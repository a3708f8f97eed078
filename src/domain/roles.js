export const OFFICE_ROLES = ['admin', 'office'];
export const ADMIN_ROLES = ['admin'];

export const ROLE_LABELS = {admin: 'Admin', office: 'Office', field: 'Field'};
