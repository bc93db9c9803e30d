export const fieldScreens = [];
