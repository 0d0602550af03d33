export { CareTeamScreen as default } from '@/features/admissions/screens/CareTeamScreen';
