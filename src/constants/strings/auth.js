export const authStrings = {
  welcome: 'Welcome to Kakra',
  tagline: 'Hire purchase, little by little',
  login: 'Email or phone',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  currentPassword: 'Current password',
  passwordHint: length => `At least ${length} characters.`,
  name: 'Your name',
  nameHint: 'Shown on the receipts you give.',
  firmName: 'Firm name',

  signIn: 'Sign in',
  forgotPassword: 'Forgot password?',
  haveInvite: 'I have an invite code',
  newFirm: 'New firm?',
  signUpLink: 'Create an account',
  signOutReasons: {
    deactivated:
      'Your account has been deactivated, so you were signed out. Speak to your Admin.',
    session_revoked:
      'This phone was signed out by your Admin, or because your password changed. Sign in again.',
    session_expired:
      'Your sign-in has expired. Sign in again, and anything unsent will be sent.',
  },

  signUpTitle: 'Set up your firm',
  signUpMessage: 'You will be its Admin, and can invite your workers next.',
  signUp: 'Create account',

  inviteTitle: 'Join your firm',
  inviteMessage:
    'Enter the code from your Admin. Next time, sign in with the email or phone number they invited.',
  inviteCode: 'Invite code',
  acceptInvite: 'Join firm',

  forgotTitle: 'Forgot your password?',
  forgotMessage: 'We will email you a code to set a new one.',
  sendCode: 'Email me a code',
  noEmail: 'No email on your account? Ask your Admin for a reset code.',
  haveCode: 'I have a reset code',

  resetTitle: 'Set a new password',
  resetMessage: 'Enter the code from your email or from your Admin.',
  codeSent: email =>
    `If ${email} has an account, a code is on its way. Check the spam folder too.`,
  resetCode: 'Reset code',
  reset: 'Save and sign in',

  validation: {
    loginRequired: 'Enter your email or phone number.',
    loginInvalid:
      'Enter an email address, or a phone number like 024 123 4567.',
    emailRequired: 'Enter your email address.',
    emailInvalid: 'Enter an email address like ama@example.com.',
    passwordRequired: 'Enter your password.',
    passwordTooShort: length => `Use at least ${length} characters.`,
    passwordTooLong: 'This password is too long. Use a shorter one.',
    nameRequired: 'Enter your name.',
    firmNameRequired: 'Enter your firm’s name.',
    codeRequired: 'Enter the code.',
    codeLength: length => `The code has ${length} letters and numbers.`,
  },
};
