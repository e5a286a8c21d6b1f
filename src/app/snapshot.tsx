export { SnapshotScreen as default } from '@/features/snapshot/snapshot-screen';
