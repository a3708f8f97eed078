import {OFFICE_ROLES} from '~domain/roles';
import ProjectDetailScreen from '~screens/projects/ProjectDetailScreen';
import ProjectFormScreen from '~screens/projects/ProjectFormScreen';
import ProjectsScreen from '~screens/projects/ProjectsScreen';
import WorkOrderDetailScreen from '~screens/workOrders/WorkOrderDetailScreen';
import WorkOrderFormScreen from '~screens/workOrders/WorkOrderFormScreen';

export default [
  {
    name: 'Projects',
    component: ProjectsScreen,
    path: 'projects',
    detailRoute: 'ProjectDetail',
  },
  {
    name: 'ProjectDetail',
    component: ProjectDetailScreen,
    path: 'projects/:projectId',
    tab: 'Projects',
    keepsTabBar: true,
  },
  {name: 'ProjectForm', component: ProjectFormScreen},
  {
    name: 'WorkOrderDetail',
    component: WorkOrderDetailScreen,
    path: 'work-orders/:workOrderId',
    tab: 'Projects',
  },
  {name: 'WorkOrderForm', component: WorkOrderFormScreen},
].map(screen => ({...screen, roles: OFFICE_ROLES}));
