export { ReviewScreen as default } from '@/components/sync/review-screen';
