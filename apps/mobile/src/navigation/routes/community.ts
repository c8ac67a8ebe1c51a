import { NoiseEditorScreen, NoteEditorScreen } from '../../screens/community/AirportEditorScreens';
import { BlockedPilotsScreen } from '../../screens/community/BlockedPilotsScreen';
import { MentionsScreen } from '../../screens/community/MentionsScreen';
import { PilotScreen } from '../../screens/community/PilotScreen';
import { ProfileEditScreen } from '../../screens/community/ProfileEditScreen';
import { ReplyEditorScreen } from '../../screens/community/ReplyEditorScreen';
import { ReportsScreen } from '../../screens/community/ReportsScreen';
import { SpotEditorScreen } from '../../screens/community/SpotEditorScreen';
import { SpotScreen } from '../../screens/community/SpotScreen';
import { TopicEditorScreen } from '../../screens/community/TopicEditorScreen';
import { TopicScreen } from '../../screens/community/TopicScreen';

export const communityRoutes = {
  Topic: { screen: TopicScreen, linking: 'community/topics/:id' },
  TopicEditor: { screen: TopicEditorScreen, linking: 'community/compose' },
  ReplyEditor: { screen: ReplyEditorScreen, linking: 'community/edit-reply/:parentId/:id' },
  Mentions: { screen: MentionsScreen, linking: 'community/mentions' },
  Pilot: { screen: PilotScreen, linking: 'community/pilots/:id' },
  Reports: { screen: ReportsScreen, linking: 'community/reports' },
  BlockedPilots: { screen: BlockedPilotsScreen, linking: 'blocked-pilots' },
  ProfileEdit: { screen: ProfileEditScreen, linking: 'profile/edit' },
  Spot: { screen: SpotScreen, linking: 'airports/:icao/spots/:id' },
  NoteEditor: { screen: NoteEditorScreen, linking: 'airports/:icao/edit/note' },
  NoiseEditor: { screen: NoiseEditorScreen, linking: 'airports/:icao/edit/noise' },
  SpotEditor: { screen: SpotEditorScreen, linking: 'airports/:icao/edit/spot' },
};
