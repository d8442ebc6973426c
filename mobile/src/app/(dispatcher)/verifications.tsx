export { ReviewQueueScreen as default } from '../../features/review/review-queue-screen';
