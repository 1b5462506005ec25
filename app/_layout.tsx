export { RootNavigator as default } from '@/components/navigation/RootNavigator';
export { UnexpectedErrorScreen as ErrorBoundary } from '@/components/navigation/UnexpectedErrorScreen';
