export { LicensesScreen as default } from '@/components/about/LicensesScreen';
