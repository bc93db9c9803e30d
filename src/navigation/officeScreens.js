export const officeScreens = [];
