// The account's stack screens, by route name.
import { EditProfileScreen } from '../../screens/me/EditProfileScreen.js';
import { FeedbackScreen } from '../../screens/me/FeedbackScreen.js';
import { SignInScreen } from '../../screens/welcome/SignInScreen/index.js';

export const accountRoutes = {
  SignIn: SignInScreen,
  EditProfile: EditProfileScreen,
  Feedback: FeedbackScreen,
};
