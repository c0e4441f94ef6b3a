export {
  countStaffTasks,
  listStaffTasks,
  type StaffAction,
  type StaffTask,
  type StaffTaskKind,
  type TaskCount,
} from './tasks';
