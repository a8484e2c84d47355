export { IncidentsScreen as default } from '@/components/incidents/incidents-screen';
