export { InvitationScreen as default } from '@/components/auth/invitation-screen';
