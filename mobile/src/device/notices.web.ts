export { NO_NOTICES as notices } from './noNotices';
