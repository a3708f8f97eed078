import {ADMIN_ROLES, OFFICE_ROLES} from '~domain/roles';
import useMe from './useMe';

/** Returns what the employee's role allows. An admin is also `isOffice`. */
const useRole = () => {
  const {role} = useMe();
  return {
    isAdmin: ADMIN_ROLES.includes(role),
    isOffice: OFFICE_ROLES.includes(role),
  };
};

export default useRole;
