export const navigation = {
  tabs: {
    Home: 'Home',
    Activity: 'Activity',
    Cards: 'Cards',
    Settings: 'Settings',
  },
};
