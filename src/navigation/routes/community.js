// The community's and the operator's stack screens, by route name.
import { AdminScreen } from '../../screens/admin/AdminScreen.js';
import { ApplicationsScreen } from '../../screens/admin/ApplicationsScreen.js';
import { FeedbackInboxScreen } from '../../screens/admin/FeedbackInboxScreen.js';
import { ReportsScreen } from '../../screens/admin/ReportsScreen.js';
import { ApplyAsArtistScreen } from '../../screens/community/ApplyAsArtistScreen.js';
import { ChooseWorkScreen } from '../../screens/community/ChooseWorkScreen.js';
import { CloseUpScreen } from '../../screens/community/CloseUpScreen.js';
import { EditCaptionScreen } from '../../screens/community/EditCaptionScreen.js';
import { BlockedPeopleScreen, PeopleScreen } from '../../screens/community/PeopleScreen.js';
import { ProfileScreen } from '../../screens/community/ProfileScreen/index.js';
import { PublishScreen } from '../../screens/community/PublishScreen/index.js';
import { ReportScreen } from '../../screens/community/ReportScreen.js';
import { WorkScreen } from '../../screens/community/WorkScreen/index.js';

export const communityRoutes = {
  ChooseWork: ChooseWorkScreen,
  Publish: PublishScreen,
  Work: WorkScreen,
  CloseUp: CloseUpScreen,
  EditCaption: EditCaptionScreen,
  Report: ReportScreen,
  Profile: ProfileScreen,
  People: PeopleScreen,
  BlockedPeople: BlockedPeopleScreen,
  ApplyAsArtist: ApplyAsArtistScreen,
  Admin: AdminScreen,
  AdminReports: ReportsScreen,
  AdminApplications: ApplicationsScreen,
  AdminFeedback: FeedbackInboxScreen,
};
