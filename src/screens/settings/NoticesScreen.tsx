export const NoticesScreen = () => null;
