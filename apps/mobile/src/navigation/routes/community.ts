import { BlockedPilotsScreen } from '../../screens/community/BlockedPilotsScreen';
import { ReportsScreen } from '../../screens/community/ReportsScreen';
import { ProfileEditScreen } from '../../screens/community/ProfileEditScreen';

export const communityRoutes = {
  BlockedPilots: { screen: BlockedPilotsScreen, linking: 'blocked-pilots' },
  Reports: { screen: ReportsScreen, linking: 'community/reports' },
  ProfileEdit: { screen: ProfileEditScreen, linking: 'profile/edit' },
};
