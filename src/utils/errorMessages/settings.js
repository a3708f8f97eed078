export default {
  auth_subject_taken: 'Another active employee already has this sign-in id.',
  email_taken: 'Another active employee already has this email.',
  last_admin: 'This is your only admin. Make someone else an admin first.',
};
