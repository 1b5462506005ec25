export { ScriptsScreen as default } from '@/components/scripts/ScriptsScreen';
