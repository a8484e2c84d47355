export { SharedListScreen as default } from '@/components/sharing/shared-list-screen';
