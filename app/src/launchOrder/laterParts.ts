// All that the tracked station's pill can be shown without.
export { LiveMap } from '@components/map/LiveMap';
export { GearItemScreen } from '@screens/GearItemScreen';
export { GearScreen } from '@screens/GearScreen';
export { ProfileScreen } from '@screens/ProfileScreen';
export { ReplayScreen } from '@screens/ReplayScreen';
export { SignInScreen } from '@screens/SignInScreen';
export { StationDetailScreen } from '@screens/StationDetailScreen';
