export {
  countStaffTasks,
  listStaffTasks,
  type StaffAction,
  type StaffTask,
  type StaffTaskKind,
  type TaskCount,
  type TaskQuery,
} from './tasks';
