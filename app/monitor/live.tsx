export { MonitorLiveScreen as default } from '@/components/monitor/MonitorLiveScreen';
