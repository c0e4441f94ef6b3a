export {
  countStaffTasks,
  listStaffTasks,
  type StaffAction,
  type StaffTask,
  type StaffTaskKind,
} from './tasks';
