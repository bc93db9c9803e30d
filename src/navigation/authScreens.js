import {routes} from '../constants/routes';
import {AcceptInviteScreen} from '../screens/auth/AcceptInviteScreen';
import {ForgotPasswordScreen} from '../screens/auth/ForgotPasswordScreen';
import {ResetPasswordScreen} from '../screens/auth/ResetPasswordScreen';
import {SignInScreen} from '../screens/auth/SignInScreen';
import {SignUpScreen} from '../screens/auth/SignUpScreen';
import {IntroScreen} from '../screens/intro/IntroScreen';

export const introScreens = [{name: routes.Intro, component: IntroScreen}];

export const signedOutScreens = [
  {name: routes.SignIn, component: SignInScreen},
  {name: routes.SignUp, component: SignUpScreen},
  {name: routes.AcceptInvite, component: AcceptInviteScreen},
  {name: routes.ForgotPassword, component: ForgotPasswordScreen},
  {name: routes.ResetPassword, component: ResetPasswordScreen},
];
